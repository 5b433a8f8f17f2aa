import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarVisit } from '../../database/repositories/calendar';
import { toCalendarDate } from '../../domain/dates';
import type { Calendar } from '../../hooks/today/useCalendar';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { RecyclingList } from '../ui/layout/RecyclingList';
import { SectionHeader } from '../ui/SectionHeader';
import { VisitCard } from './VisitCard';

interface VisitListProps {
  calendar: Calendar;
  header: ReactNode;
  footer: ReactNode;
  onRefresh: () => unknown;
}

export function VisitList({ calendar, header, footer, onRefresh }: VisitListProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();

  function renderVisit(visit: CalendarVisit): ReactElement {
    const dayVisits = calendar.visitsByDate[toCalendarDate(visit.visitStart)] ?? [];
    return (
      <View style={styles.section}>
        {calendar.view === 'week' && dayVisits[0] === visit && (
          <SectionHeader
            variant="bodyStrong"
            title={formatRelativeDate(visit.visitStart)}
            detail={t('today.visitCount', { count: dayVisits.length })}
          />
        )}
        <VisitCard visit={visit} isCurrent={visit.id === calendar.currentVisitId} />
      </View>
    );
  }

  return (
    <RecyclingList
      // Another date starts at the top of its list.
      key={calendar.selectedDate}
      items={calendar.visits}
      renderItem={({ item }) => renderVisit(item)}
      header={<View style={styles.section}>{header}</View>}
      footer={<View style={styles.section}>{footer}</View>}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.md },
});
