import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, size, spacing } from '../theme/tokens';
import type { TabParamList } from './routes';

interface Tab {
  name: keyof TabParamList;
  icon: IconName;
}

const TABS: Tab[] = [
  { name: 'Today', icon: 'calendar-today' },
  { name: 'Orders', icon: 'clipboard-text-outline' },
  { name: 'Clients', icon: 'account-multiple-outline' },
  { name: 'Parts', icon: 'package-variant-closed' },
  { name: 'Finances', icon: 'wallet-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'onPrimaryTint' : 'textSecondary';
        const label = t(`labels.tab.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={color} />
            </View>
            {/* Five labels fit only at a fixed size, as in the system's tab bars. */}
            <AppText
              allowFontScaling={false}
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
