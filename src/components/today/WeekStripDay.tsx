import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface WeekStripDayProps {
  date: string;
  visitCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.3;

export function WeekStripDay({
  date,
  visitCount,
  isToday,
  isSelected,
  onPress,
}: WeekStripDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatWeekdayDate } = useFormat();
  const styles = useStyles();
  const color = isSelected ? 'gradientEnd' : 'onGradient';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatWeekdayDate(date)}, ${t('today.visitCount', { count: visitCount })}`}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatWeekday(date)}
      </AppText>
      <AppText variant="heading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {parseISO(date).getDate()}
      </AppText>
      <View style={styles.dots}>
        {range(Math.min(visitCount, MAX_DOT_COUNT)).map((index) => (
          <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: 14 },
  today: { backgroundColor: colors.gradientTint },
  selected: { backgroundColor: colors.onGradient },
  dots: { height: 8, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  dot: { width: 5, height: 5, borderRadius: radius.full, backgroundColor: colors.onGradient },
  selectedDot: { backgroundColor: colors.gradientEnd },
}));
