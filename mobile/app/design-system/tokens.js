import { palette, tones } from '@freight/domain/palette';

export { tones };

export const colors = { ...palette, onStrong: palette.card, errorText: tones.error.text };
export const chartColors = { paid: '#1F8A63', notYetDue: '#F0B429', overdue: palette.destructive };
export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radius = { input: 12, card: 16, sheet: 24, pill: 999 };
export const sizes = { target: 48, button: 52, tabBar: 60, column: 480 };
export const iconSizes = { fact: 16, control: 20, tab: 22, empty: 40 };
export const motion = { quick: 150, normal: 250 };

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(59, 59, 59, 0.04)' },
  floating: { boxShadow: '0 4px 16px rgba(59, 59, 59, 0.08)' },
};

export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
};

const face = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  fontFamily: fonts[weight],
});

export const typography = {
  figure: face(30, 36, 'semibold'),
  title: face(24, 30, 'semibold'),
  heading: face(20, 26, 'semibold'),
  cardTitle: face(17, 22, 'semibold'),
  body: face(15, 22, 'regular'),
  strong: face(15, 22, 'semibold'),
  label: face(13, 18, 'medium'),
  caption: face(13, 18, 'regular'),
  tiny: face(11, 16, 'medium'),
};

/** A text colour by name (`secondaryText`, `link`), or any colour as it is. */
export const colorOf = (color) => colors[color] ?? color;
