export const settings = {
  'settings.subtitle': 'Defaults for new scans',
  'settings.export': 'Export',
  'settings.pageSize': 'Default page size',
  'settings.quality': 'Default quality',
  'settings.scanning': 'Scanning',
  'settings.autoBoost': 'Auto boost',
  'settings.autoBoostDetail': 'Lift shadows and whiten the paper of new pages',
  'settings.torch': 'Torch on',
  'settings.torchDetail': 'Start the camera with the torch lit',
  'settings.privacy': 'Privacy',
  'settings.noBackup':
    'Everything stays on this device, and nothing is backed up. Save or share any document that must outlive this phone.',
} as const;
