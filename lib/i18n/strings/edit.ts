export const edit = {
  'edit.action': 'Edit pages',
  'edit.unsaved': 'Unsaved changes to “{name}”',
  'edit.resumed': 'Your unsaved changes are back.',
  'edit.replaces': 'replaces “{name}”',
  'edit.leaveMessage':
    'The document stays as it was saved. Changes kept for later wait on the Documents tab.',
  'edit.discardTitle': 'Discard these changes?',
  'edit.discardMessage': 'The document stays as it was saved. Any pages that you added are deleted.',
  'edit.deletedToo':
    'Your unsaved changes to it go too, except for any pages that you added. This cannot be undone.',
  'edit.waitsTitle': 'Finish editing first',
  'edit.waits':
    'Save or discard your changes to “{name}” first, since this deletes the photos that they need.',
  'edit.resume': 'Resume editing',
  'edit.discard': 'Discard changes',
  'edit.whyNot': 'Why can’t I edit its pages?',
  'edit.whyNot.protected':
    'Editing needs the original photos. They are not kept for a protected PDF, so that nothing of it stays readable.',
  'edit.whyNot.compressed':
    'Editing needs the original photos. They are not kept for a compressed PDF, to save space.',
  'edit.whyNot.notScanned':
    'Editing needs the original photos. This PDF was added or made from text, so it has none.',
} as const;
