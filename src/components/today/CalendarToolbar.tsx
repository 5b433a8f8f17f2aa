import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWorkspace } from '../../hooks/account/useWorkspace';
import type { Calendar } from '../../hooks/today/useCalendar';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { WeekPager } from './WeekPager';

interface CalendarToolbarProps {
  calendar: Calendar;
}

const VIEWS = ['day', 'week'] as const;
const SCOPES = ['mine', 'everyone'] as const;

export function CalendarToolbar({ calendar }: CalendarToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { members } = useWorkspace();
  const hasColleagues = members.length > 1;
  const hasFigures = calendar.visits.length > 0 || calendar.receivedMinor !== 0;

  return (
    <>
      <Row justify="space-between" wrap={hasColleagues}>
        {hasColleagues ? <ScopeControl /> : <CalendarSummary calendar={calendar} />}
        <SegmentedControl
          isCompact
          label={t('today.view.label')}
          options={VIEWS.map((value) => ({ value, label: t(`today.view.${value}`) }))}
          value={calendar.view}
          onChange={calendar.selectView}
        />
      </Row>
      {calendar.view === 'week' && <WeekPager calendar={calendar} />}
      {hasColleagues && hasFigures && <CalendarSummary calendar={calendar} />}
    </>
  );
}

function CalendarSummary({ calendar }: CalendarToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Row align="baseline" wrap style={styles.summary}>
      <AppText role="heading" variant="heading">
        {t('today.visitCount', { count: calendar.visits.length })}
      </AppText>
      {calendar.receivedMinor !== 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('today.received', { amount: formatMoney(calendar.receivedMinor) })}
        </AppText>
      )}
    </Row>
  );
}

function ScopeControl(): ReactElement {
  const { t } = useTranslation();
  const { calendarScope } = usePreferences();
  const updatePreferences = useAsyncAction(useUpdatePreferences());
  return (
    <SegmentedControl
      isCompact
      label={t('today.scope.label')}
      options={SCOPES.map((value) => ({ value, label: t(`today.scope.${value}`) }))}
      value={calendarScope}
      onChange={(scope) => updatePreferences.run({ calendarScope: scope })}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, rowGap: 0 },
});
