import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';
import type { Action } from '../Button';
import { FLOATING_BUTTON_INSET, FloatingButton } from '../FloatingButton';

interface ScreenProps {
  header?: ReactNode;
  /** Usually an `ActionBar`. */
  footer?: ReactNode;
  /** Shows the floating "+" button. */
  addAction?: Action;
  children: ReactNode;
}

const ContentInsetContext = createContext<number>(spacing.lg);

export function Screen({ header, footer, addAction, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaInset = hasTabBar || footer ? 0 : insets.bottom;
  const contentInset = safeAreaInset + (addAction ? FLOATING_BUTTON_INSET : spacing.lg);

  return (
    <View style={styles.screen}>
      {header}
      <View style={styles.body}>
        <ContentInsetContext value={contentInset}>{children}</ContentInsetContext>
        {addAction && (
          <FloatingButton
            label={addAction.label}
            bottomInset={safeAreaInset}
            onPress={addAction.onPress}
          />
        )}
      </View>
      {footer}
    </View>
  );
}

/** Returns the bottom padding that keeps scrolled content clear of the home bar and the "+" button. */
export function useContentBottomInset(): number {
  return useContext(ContentInsetContext);
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
