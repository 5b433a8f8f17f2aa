import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Calendar } from '../../hooks/today/useCalendar';
import { SyncBadge } from '../sync/SyncBadge';
import { IconButton } from '../ui/IconButton';
import { GradientHeader } from '../ui/layout/GradientHeader';
import { Row } from '../ui/Row';
import { DateTitle } from './DateTitle';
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
          label={t('assistant.title')}
          onPress={() => navigation.navigate('Assistant')}
        />
        <IconButton
          variant="onGradient"
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <WeekStrip calendar={calendar} />
    </GradientHeader>
  );
}
