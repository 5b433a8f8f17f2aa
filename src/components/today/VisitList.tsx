import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarVisit } from '../../database/repositories/calendar';
import { toCalendarDate } from '../../domain/dates';
import type { Calendar } from '../../hooks/today/useCalendar';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { useContentBottomInset } from '../ui/layout/Screen';
import { useRefreshControl } from '../ui/layout/useRefreshControl';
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
  const paddingBottom = useContentBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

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
    <FlashList
      // Another date starts at the top of its list.
      key={calendar.selectedDate}
      data={calendar.visits}
      keyExtractor={(visit) => visit.id}
      renderItem={({ item }) => renderVisit(item)}
      ListHeaderComponent={<View style={styles.section}>{header}</View>}
      ListFooterComponent={<View style={styles.section}>{footer}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.lg,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.md },
});
