import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  iconColor?: ColorName;
  numberOfLines?: number;
}

export function IconText({
  icon,
  text,
  color,
  iconColor = 'textSecondary',
  numberOfLines,
}: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon allowFontScaling name={icon} size={18} color={iconColor} />
      </View>
      <AppText variant="secondary" color={color} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: 6 },
  icon: { paddingTop: 1 },
});
