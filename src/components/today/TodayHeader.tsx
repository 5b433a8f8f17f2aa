import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toCalendarDate } from '../../domain/dates';
import type { Calendar } from '../../hooks/today/useCalendar';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useFormat } from '../../hooks/useFormat';
import { SyncBadge } from '../sync/SyncBadge';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { GradientHeader } from '../ui/layout/GradientHeader';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { WeekStrip } from './WeekStrip';

interface TodayHeaderProps {
  calendar: Calendar;
}

export function TodayHeader({ calendar }: TodayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <GradientHeader>
      <Row>
        <DateTitle calendar={calendar} />
        <SyncBadge />
        <IconButton
          variant="onGradient"
          icon="creation"
          label={t('today.assistant')}
          onPress={() => navigation.navigate('Assistant')}
        />
        <IconButton
          variant="onGradient"
          icon="cog-outline"
          label={t('today.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <WeekStrip calendar={calendar} />
    </GradientHeader>
  );
}

function DateTitle({ calendar }: TodayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatShortDate, formatWeekdayDate } = useFormat();
  const { selectedDate, today, selectDate } = calendar;
  const hasRelativeName =
    Math.abs(differenceInCalendarDays(parseISO(selectedDate), parseISO(today))) <= 1;
  const { openPicker, picker } = useDatePicker({
    mode: 'date',
    value: parseISO(selectedDate),
    onChange: (date) => selectDate(toCalendarDate(date)),
  });

  return (
    <>
      <Touchable
        accessibilityHint={t('today.pickDateHint')}
        onPress={openPicker}
        style={styles.title}
      >
        <AppText variant="secondary" color="onGradient" maxFontSizeMultiplier={1.15}>
          {formatWeekdayDate(selectedDate)}
        </AppText>
        <Row gap="xxs">
          <AppText
            role="heading"
            variant="title"
            color="onGradient"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {hasRelativeName ? formatRelativeDate(selectedDate) : formatShortDate(selectedDate)}
          </AppText>
          <Icon name="chevron-down" size={18} color="onGradient" />
        </Row>
      </Touchable>
      {picker}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
