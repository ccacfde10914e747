export const text = {
  'text.unsupportedType': '“{name}” cannot be imported. Choose a .txt, .html or .htm file.',
  'text.tooLarge': '“{name}” is larger than {limit} MB, the most that can be imported.',
  'text.notText':
    '“{name}” is not text, or is UTF-16 without a byte-order mark. Save it as UTF-8 and import it again.',
  'text.tooDeep': 'This HTML cannot be read: its tags are nested more than {limit} deep.',
} as const;
