import { monthsInYear } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

/** Returns a function that names a warranty term briefly: `None`, `6 mo`, `1 yr`. */
export function useWarrantyLabel(): (warrantyMonths: number) => string {
  const { t } = useTranslation();
  return (warrantyMonths) => {
    if (warrantyMonths === 0) return t('finishOrder.warranty.none');
    if (warrantyMonths % monthsInYear !== 0)
      return t('finishOrder.warranty.months', { months: warrantyMonths });
    return t('finishOrder.warranty.years', { count: warrantyMonths / monthsInYear });
  };
}
