const gradientColors = {
  onGradient: '#FFFFFF',
  gradientTint: 'rgba(255, 255, 255, 0.16)',
  gradientEnd: '#023E8A',
};

// A document and its signature look the same in both themes.
const documentColors = { paper: '#FFFFFF', ink: '#023E8A', photoBackground: '#000000' };

export const lightColors = {
  ...gradientColors,
  ...documentColors,
  primary: '#0077B6',
  onPrimary: '#FFFFFF',
  primaryTint: '#E2F2FA',
  onPrimaryTint: '#00608F',
  background: '#F4F7FA',
  surface: '#FFFFFF',
  field: '#F1F4F8',
  border: '#E2E8EF',
  text: '#12212F',
  textSecondary: '#566474',
  success: '#0B7047',
  successTint: '#DDF5E8',
  warning: '#8F4E00',
  warningTint: '#FFF0D6',
  danger: '#B8242E',
  dangerTint: '#FDE7E8',
  waiting: '#6238B8',
  waitingTint: '#EFE8FC',
  neutral: '#475565',
  neutralTint: '#E9EEF3',
  chartExpense: '#D97F0E',
  inverseSurface: '#12212F',
  onInverseSurface: '#EDF3F8',
  inversePrimary: '#7DD3F7',
  inverseDanger: '#FF9299',
  scrim: 'rgba(12, 20, 28, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...gradientColors,
  ...documentColors,
  primary: '#4CC2F1',
  onPrimary: '#04202F',
  primaryTint: '#12344A',
  onPrimaryTint: '#7DD3F7',
  background: '#0C141C',
  surface: '#16212C',
  field: '#1E2B38',
  border: '#283746',
  text: '#EDF3F8',
  textSecondary: '#9DADBD',
  success: '#63D9A0',
  successTint: '#12362A',
  warning: '#FFC266',
  warningTint: '#3D2C10',
  danger: '#FF9299',
  dangerTint: '#431C21',
  waiting: '#C3A8FA',
  waitingTint: '#2E2450',
  neutral: '#B4C1CE',
  neutralTint: '#263442',
  chartExpense: '#F2A23C',
  inverseSurface: '#EDF3F8',
  onInverseSurface: '#12212F',
  inversePrimary: '#00608F',
  inverseDanger: '#B8242E',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'waiting' | 'neutral';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** Each pair has a contrast ratio of at least 4.5:1 in both themes. */
export const TONE_COLORS: Record<Tone, ColorPair> = {
  primary: { foreground: 'onPrimaryTint', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  waiting: { foreground: 'waiting', background: 'waitingTint' },
  neutral: { foreground: 'neutral', background: 'neutralTint' },
};
