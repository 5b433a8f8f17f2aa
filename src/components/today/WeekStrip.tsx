import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { listPeriodDates } from '../../domain/calendar';
import type { Calendar } from '../../hooks/today/useCalendar';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  calendar: Calendar;
}

const SWIPE_DISTANCE = 24;
/** Seven days of 48 points do not fit a 320-point screen. */
const MIN_DAY_WIDTH = 44;

export function WeekStrip({ calendar }: WeekStripProps): ReactElement {
  const { week, today, selectedDate, selectDate, selectView, shiftWeek, visitsByDate } = calendar;

  function openDay(date: string): void {
    selectDate(date);
    selectView('day');
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => shiftWeek(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.strip}>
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
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    width: '100%',
    // On a narrow screen the strip extends into the header's padding.
    minWidth: daysInWeek * MIN_DAY_WIDTH,
    alignSelf: 'center',
  },
});
