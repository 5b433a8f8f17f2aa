import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowError } from '../../domain/import/rowReader';
import { describeRowError } from '../../services/import/importMessages';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface InvalidRowsSectionProps {
  errors: RowError[];
}

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 50;

export function InvalidRowsSection({ errors }: InvalidRowsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (errors.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('dataTransfer.import.invalidRows')} />
      <RowGroup>
        {errors.slice(0, visibleCount).map((error) => (
          <ListRow
            key={error.rowNumber}
            icon="alert-circle-outline"
            title={t('dataTransfer.import.rowNumber', { rowNumber: error.rowNumber })}
            titleColor="danger"
            subtitle={describeRowError(t, error)}
          />
        ))}
        {errors.length > visibleCount && (
          <ListRow
            icon="chevron-down"
            title={t('dataTransfer.import.showMore', { count: errors.length - visibleCount })}
            titleColor="primary"
            onPress={() => setVisibleCount(visibleCount + ROW_COUNT_STEP)}
          />
        )}
      </RowGroup>
    </>
  );
}
