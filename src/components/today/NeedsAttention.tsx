import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ATTENTION_FILTERS, type OrderCounts } from '../../database/repositories/orderList';
import type { Tone } from '../../theme/colors';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SectionHeader } from '../ui/SectionHeader';

interface NeedsAttentionProps {
  counts: OrderCounts;
}

const FILTER_TONES: Record<(typeof ATTENTION_FILTERS)[number], Tone> = {
  overdue: 'warning',
  unscheduled: 'neutral',
  unpaid: 'danger',
  waiting_parts: 'waiting',
};

export function NeedsAttention({ counts }: NeedsAttentionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('today.attention.title')} />
      <ChipRow wrap>
        {ATTENTION_FILTERS.filter((filter) => counts[filter]).map((filter) => (
          <Chip
            key={filter}
            tone={FILTER_TONES[filter]}
            label={t(`today.attention.${filter}`, { count: counts[filter] })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Orders', params: { filter } })}
          />
        ))}
      </ChipRow>
    </>
  );
}
