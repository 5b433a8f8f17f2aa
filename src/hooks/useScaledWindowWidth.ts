import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale: larger text leaves as little room as a narrower window. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
