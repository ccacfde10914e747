export const pdf = {
  'pdf.producer': 'Flatleaf',
  'pdf.passwordLength': 'Use {min} to {max} characters.',
  'pdf.headerTooLong': 'Keep the header to {max} characters.',
  'pdf.wrongPassword':
    'That password is wrong. Nothing was changed. A forgotten password cannot be recovered.',
  'pdf.protectFailed': 'This PDF could not be protected. Nothing was changed.',
  'pdf.tooLarge': '“{name}” is larger than {limit} MB, the most that can be added.',
  'pdf.unreadableFile': '“{name}” is not a PDF that can be read. It may be damaged or incomplete.',
  'pdf.unreadable': 'This PDF is damaged and cannot be read. Nothing was changed.',
  'pdf.locked': 'This PDF needs its password first.',
  'pdf.noPages': 'There are no pages to save.',
  'pdf.noText': 'There is no text to make a PDF from.',
  'pdf.missingCharacters': 'No font here can draw {characters}. Remove or replace that and try again.',
  'pdf.moreCharacters': '{characters} and {count} more',
  'pdf.tooManyPictureLines':
    'Text in this script is placed as pictures, and one PDF holds at most {limit} lines of it. Split the text and try again.',
  'pdf.picture': '[Picture]',
  'pdf.describedPicture': '[Picture: {description}]',
} as const;
