import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TodayContent } from '../../components/today/TodayContent';
import { TodayHeader } from '../../components/today/TodayHeader';
import { Screen } from '../../components/ui/layout/Screen';
import { QueryView } from '../../components/ui/state/QueryView';
import { useCalendar } from '../../hooks/today/useCalendar';
import { useNow } from '../../hooks/useNow';
import type { TabScreenProps } from '../../navigation/routes';
import { useAttentionCountsQuery } from '../../store/queries/orderListQueries';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const calendar = useCalendar(now);
  const { data: attentionCounts = {} } = useAttentionCountsQuery(now.toISOString());
  const { selectedDate, today } = calendar;

  function createOrder(): void {
    navigation.navigate(
      'OrderEditor',
      selectedDate > today ? { visitDate: selectedDate } : undefined,
    );
  }

  return (
    <Screen
      header={<TodayHeader calendar={calendar} />}
      addAction={{ label: t('orderEditor.newTitle'), onPress: createOrder }}
    >
      <QueryView query={calendar.weekQuery}>
        {() => (
          <TodayContent
            calendar={calendar}
            attentionCounts={attentionCounts}
            onCreateOrder={createOrder}
          />
        )}
      </QueryView>
    </Screen>
  );
}
