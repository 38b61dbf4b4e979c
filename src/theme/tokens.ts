/** Colors that are the same in both themes. */
export const FIXED_COLORS = {
  primary: '#2563eb',
  powerOn: '#047857',
  danger: '#b91c1c',
  ring: '#3b82f6',
  switchOff: '#6b7280',
  onFill: '#ffffff',
  previewBackground: '#05070d',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  /** Behind a badge or an icon that sits on a gradient or on the preview. */
  scrim: 'rgba(17, 24, 39, 0.88)',
  warningOnScrim: '#fbbf24',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#111827',
  card: '#1f2937',
  outline: '#4b5563',
  divider: '#374151',
  controlFill: '#374151',
  text: '#ffffff',
  secondaryText: '#b6bdc9',
  accentText: '#93c5fd',
  successText: '#34d399',
  warningText: '#fbbf24',
  dangerText: '#fca5a5',
  favorite: '#fb7185',
  sliderThumb: '#ffffff',
  sliderTrack: '#4b5563',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorToken = keyof ThemeColors;

export const LIGHT_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#f9fafb',
  card: '#ffffff',
  outline: '#1e293b',
  divider: '#e5e7eb',
  controlFill: '#f3f4f6',
  text: '#111827',
  secondaryText: '#4b5563',
  accentText: '#1d4ed8',
  successText: '#047857',
  warningText: '#92400e',
  dangerText: '#b91c1c',
  favorite: '#e11d48',
  sliderThumb: '#2563eb',
  sliderTrack: '#c3c9d3',
};

export const MENU_COLORS = {
  library: '#047857',
  creator: '#7c3aed',
  device: '#2563eb',
  settings: '#b45309',
  help: '#4b5563',
};

export const FONT_FAMILIES = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 21 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 17 },
};

export const SPACING = { tiny: 4, small: 8, medium: 12, screen: 16, large: 24 };
export const RADII = { tile: 8, card: 12, sheet: 20, pill: 999 };
export const OUTLINE_WIDTH = 2;
export const MIN_TOUCH_SIZE = 44;
export const OPACITY = { pressed: 0.6, disabled: 0.45 };
export const MAX_FONT_SCALE = 2;
