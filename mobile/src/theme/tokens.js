export const colors = {
  page: '#F6F7FB',
  card: '#FFFFFF',
  inset: '#F1F3F7',
  heading: '#15171D',
  body: '#2A2D34',
  muted: '#666C77',
  inverse: '#FFFFFF',
  divider: '#DFE3EA',
  outline: '#858B96',
  buttonOutline: '#C5CAD3',
  action: '#C2410C',
  actionWash: '#FFF8F3',
  actionTint: '#FFF3E8',
  actionOnDark: '#FDBA8C',
  brand: '#F26A21',
  good: '#047857',
  bad: '#B42318',
  waiting: '#92400E',
  dark: '#102A2A',
  darkEyebrow: '#9ED5CE',
  darkAccent: '#5FC5B5',
  darkBody: '#DCEEEB',
  darkTrack: '#2C4A49',
  backdrop: 'rgba(21, 23, 29, 0.5)',
};

export const tones = {
  waiting: { fill: '#FFFBEB', text: colors.waiting },
  sent: { fill: '#EFF6FF', text: '#2563EB' },
  underWay: { fill: '#F5F3FF', text: '#7C3AED' },
  good: { fill: '#ECFDF5', text: colors.good },
  bad: { fill: '#FEF2F2', text: colors.bad },
  neutral: { fill: '#F1F5F9', text: '#475569' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };

export const radii = { tile: 8, card: 12, lead: 18, pill: 999 };

export const sizes = { touch: 44, control: 48 };

export const shadow = { boxShadow: '0 8px 16px rgba(31, 41, 55, 0.08)' };

// Each weight is its own family, so no style sets fontWeight.
export const fonts = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  heavy: 'Manrope-ExtraBold',
};

const face = (fontFamily, fontSize, lineHeight, color) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const type = {
  hero: face(fonts.heavy, 28, 36, colors.heading),
  title: face(fonts.heavy, 22, 30, colors.heading),
  section: face(fonts.heavy, 20, 27, colors.heading),
  figure: face(fonts.heavy, 18, 24, colors.heading),
  heading: face(fonts.heavy, 15, 21, colors.heading),
  strong: face(fonts.bold, 15, 21, colors.heading),
  body: face(fonts.medium, 15, 21, colors.body),
  label: face(fonts.bold, 13, 18, colors.body),
  small: face(fonts.medium, 13, 18, colors.muted),
  tiny: face(fonts.bold, 11, 15, colors.body),
  eyebrow: { ...face(fonts.heavy, 11, 15, colors.action), letterSpacing: 0.6 },
};
