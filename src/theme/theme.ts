import { type Colors, darkColors, lightColors } from './colors';

type Gradient = readonly [string, string, ...string[]];

export interface Theme {
  isDark: boolean;
  colors: Colors;
  gradients: { signIn: Gradient; header: Gradient };
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

const SIGN_IN_GRADIENT: Gradient = ['#00B4D8', '#0077B6', '#023E8A'];

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  gradients: { signIn: SIGN_IN_GRADIENT, header: ['#0077B6', '#023E8A'] },
  shadows: {
    card: '0 1px 4px rgba(18, 33, 47, 0.07)',
    floating: '0 6px 16px rgba(2, 62, 138, 0.28)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  gradients: { signIn: SIGN_IN_GRADIENT, header: ['#0A4466', '#0A2447'] },
  shadows: { card: '0 1px 4px rgba(0, 0, 0, 0.2)', floating: '0 6px 16px rgba(0, 0, 0, 0.45)' },
};
