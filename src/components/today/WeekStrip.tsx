import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { addCalendarDays, listPeriodDates } from '../../domain/calendar';
import type { Calendar } from '../../hooks/today/useCalendar';
import { spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  calendar: Calendar;
}

const SWIPE_DISTANCE = 24;

export function WeekStrip({ calendar }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const { week, today, selectedDate, selectDate, selectView, visitsByDate } = calendar;

  function addWeeks(weekCount: number): void {
    selectDate(addCalendarDays(selectedDate, weekCount * daysInWeek));
  }

  function openDay(date: string): void {
    selectDate(date);
    selectView('day');
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => addWeeks(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.strip}>
        <Touchable
          aria-label={t('today.previousWeek')}
          onPress={() => addWeeks(-1)}
          style={styles.arrow}
        >
          <Icon name="chevron-left" size={22} color="onGradient" />
        </Touchable>
        {listPeriodDates(week).map((date) => (
          <WeekStripDay
            key={date}
            date={date}
            visitCount={visitsByDate[date]?.length ?? 0}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => openDay(date)}
          />
        ))}
        <Touchable
          aria-label={t('today.nextWeek')}
          onPress={() => addWeeks(1)}
          style={styles.arrow}
        >
          <Icon name="chevron-right" size={22} color="onGradient" />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.lg },
  arrow: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
