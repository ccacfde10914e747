export const LIGHT = {
  screen: '#FFFFFF',
  surface: '#F8FAFC',
  hairline: '#E2E8F0',
  /** The edge of a field, which must stand out more than a hairline. */
  outline: '#8391A7',
  text: '#0F172A',
  secondaryText: '#64748B',
  brand: '#1D4ED8',
  brandText: '#1D4ED8',
  brandWash: '#EFF6FF',
  onBrand: '#FFFFFF',
  dangerText: '#B91C1C',
  scrim: '#0F172A99',
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  screen: '#0F172A',
  surface: '#1E293B',
  hairline: '#334155',
  outline: '#64748B',
  text: '#F8FAFC',
  secondaryText: '#94A3B8',
  brand: '#3B82F6',
  brandText: '#93C5FD',
  brandWash: '#172554',
  onBrand: '#0F172A',
  dangerText: '#FCA5A5',
  scrim: '#020617B3',
};

/** For icons and tints only: as small text these fall short of WCAG AA. */
export const ACCENTS = {
  red: '#EF4444',
  green: '#10B981',
  amber: '#F59E0B',
  violet: '#8B5CF6',
  indigo: '#6366F1',
  sky: '#0EA5E9',
} as const;

/** A `#RRGGBB` colour at about 10%. */
export const tint = (color: string) => `${color}1A`;
