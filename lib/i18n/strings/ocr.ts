export const ocr = {
  'ocr.action': 'OCR',
  'ocr.title': 'Recognised text',
  'ocr.subtitle': 'Check it before you use it',
  'ocr.whichPage': 'Read the text of',
  'ocr.reading': 'Reading the text…',
  'ocr.nothing': 'No text found',
  'ocr.noPicture': 'This page has no picture to read.',
  'ocr.copy': 'Copy',
  'ocr.copied': 'Copied.',
  'ocr.share': 'Share as text',
  'ocr.discardTitle': 'Discard your changes?',
  'ocr.discardMessage': 'The text that you typed here has not been saved.',
} as const;
