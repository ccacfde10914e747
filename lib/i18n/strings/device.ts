export const device = {
  'device.galleryDenied': 'Flatleaf is not allowed to use your photos. You can allow it in Settings.',
  'device.copyFailed': 'The text could not be copied. Select it and copy it by hand.',
  'device.unnamedPhoto': 'Photo {number}',
  'device.unnamedFile': 'Document',
  'device.pdfPages': 'Pages of the document',
  'device.pdfPage': 'Page {number}',
  'device.htmlContent': 'Content of the file',
} as const;
