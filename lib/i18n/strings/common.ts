export const common = {
  'app.name': 'Flatleaf',
  'error.unexpected': 'That did not work, and nothing was changed. ({reason})',
} as const;
