export const sharing = {
  'share.action': 'Share',
  'share.named': 'Share “{name}”',
  'share.preparing': 'Getting it ready…',
  'share.asPdf': 'Share as PDF',
  'share.asImages': 'Share as images',
  'share.toDevice': 'Save to device',
  'share.saveAsPdf': 'Save as PDF',
  'share.saveAsImages': 'Save as images',
  'share.savedToDevice': 'Saved to this device.',

  'shared.empty': 'Nothing shared yet',
  'shared.emptyLine': 'Documents, notes and cards that you share are listed here.',
  'shared.missing': 'file missing',
  'shared.remove': 'Remove {name} from the list',
  'shared.format.pdf': 'PDF',
  'shared.format.txt': 'Text',
  'shared.format.images': 'Images',
} as const;
