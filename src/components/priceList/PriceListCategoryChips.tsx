import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPLIANCE_CATEGORIES, type ApplianceCategory } from '../../domain/enumerations';
import { usePriceListCategoryCountsQuery } from '../../store/queries/priceListQueries';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface PriceListCategoryChipsProps {
  /** Null selects every category. */
  value: ApplianceCategory | null;
  onChange: (category: ApplianceCategory | null) => void;
}

export function PriceListCategoryChips({
  value,
  onChange,
}: PriceListCategoryChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: counts = [] } = usePriceListCategoryCountsQuery();
  const itemCountByCategory = new Map(
    counts.map(({ category, itemCount }) => [category, itemCount]),
  );
  const categories = APPLIANCE_CATEGORIES.filter(
    (category) => itemCountByCategory.has(category) || category === value,
  );

  if (categories.length === 0) return null;
  return (
    <ChipRow>
      <Chip
        label={t('priceList.all')}
        detail={sumBy(counts, ({ itemCount }) => itemCount)}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {categories.map((category) => (
        <Chip
          key={category}
          label={t(`labels.applianceCategoryShort.${category}`)}
          detail={itemCountByCategory.get(category) ?? 0}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
