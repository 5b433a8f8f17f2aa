import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Calendar } from '../../hooks/today/useCalendar';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

interface WeekPagerProps {
  calendar: Calendar;
}

export function WeekPager({ calendar }: WeekPagerProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  return (
    <Row justify="space-between">
      <IconButton
        variant="tonal"
        icon="chevron-left"
        label={t('today.previousWeek')}
        onPress={() => calendar.shiftWeek(-1)}
      />
      <AppText variant="bodyStrong" align="center">
        {formatPeriod(calendar.week)}
      </AppText>
      <IconButton
        variant="tonal"
        icon="chevron-right"
        label={t('today.nextWeek')}
        onPress={() => calendar.shiftWeek(1)}
      />
    </Row>
  );
}
