import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(lightTheme);

/** Subscribes to the system's colour scheme once, instead of once for every text and icon. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
