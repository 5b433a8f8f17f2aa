import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/ui/SegmentedControl';

/** Lists the countries that the catalogue names, since Hermes has no `Intl.DisplayNames`. */
export function useCountryOptions(): Option<string>[] {
  const { t } = useTranslation();
  return useMemo(() => {
    const names: Record<string, string> = t('settings.countries', { returnObjects: true });
    return getCountries()
      .filter((country) => country in names)
      .map((country) => ({
        value: country,
        label: `${names[country]} (+${getCountryCallingCode(country)})`,
      }))
      .sort((first, second) => first.label.localeCompare(second.label));
  }, [t]);
}
