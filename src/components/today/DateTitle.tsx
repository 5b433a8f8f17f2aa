import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toCalendarDate } from '../../domain/dates';
import type { Calendar } from '../../hooks/today/useCalendar';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useFormat } from '../../hooks/useFormat';
import { useScaledWindowWidth } from '../../hooks/useScaledWindowWidth';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface DateTitleProps {
  calendar: Calendar;
}

/** Three buttons share the line with the title. */
const MAX_FONT_SCALE = 1.15;
/** In a narrower window a date with full names wraps beside the buttons. */
const MIN_FULL_DATE_WIDTH = 360;

export function DateTitle({ calendar }: DateTitleProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatShortDate, formatWeekday, formatWeekdayDate } = useFormat();
  const isNarrow = useScaledWindowWidth() < MIN_FULL_DATE_WIDTH;
  const { selectedDate, today, selectDate } = calendar;
  const hasRelativeName =
    Math.abs(differenceInCalendarDays(parseISO(selectedDate), parseISO(today))) <= 1;
  const { openPicker, picker } = useDatePicker({
    mode: 'date',
    value: parseISO(selectedDate),
    onChange: (date) => selectDate(toCalendarDate(date)),
  });

  return (
    <View style={styles.container}>
      {selectedDate === today ? (
        <AppText variant="secondary" color="onGradient" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {isNarrow
            ? `${formatWeekday(today)}, ${formatShortDate(today)}`
            : formatWeekdayDate(today)}
        </AppText>
      ) : (
        <Touchable
          hitSlop={{ top: spacing.lg, left: spacing.lg }}
          onPress={() => selectDate(today)}
          style={[styles.line, styles.todayLink]}
        >
          <Icon name="arrow-u-left-top" size={16} color="onGradient" />
          <AppText
            variant="secondaryStrong"
            color="onGradient"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('today.backToToday')}
          </AppText>
        </Touchable>
      )}
      <Touchable
        accessibilityHint={t('today.pickDateHint')}
        hitSlop={{ bottom: spacing.md, left: spacing.lg }}
        onPress={openPicker}
        style={styles.line}
      >
        <AppText
          role="heading"
          variant="title"
          color="onGradient"
          numberOfLines={hasRelativeName ? 1 : 2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {hasRelativeName ? formatRelativeDate(selectedDate) : formatShortDate(selectedDate)}
        </AppText>
        <Icon name="chevron-down" size={18} color="onGradient" />
      </Touchable>
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, overflow: 'hidden' },
  // The touch target extends into the header's padding.
  todayLink: { marginTop: -spacing.md, paddingTop: spacing.md },
  // On a narrow screen the chevron is clipped before the title is.
  title: { flexShrink: 0, maxWidth: '100%' },
});
