import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPLIANCE_CATEGORIES, type ApplianceCategory } from '../../domain/enumerations';
import { getApplianceIcon } from './applianceIcon';
import { ChipRow } from './ChipRow';
import { OptionTile } from './OptionTile';

interface ApplianceCategoryPickerProps {
  value: ApplianceCategory | null;
  onChange: (category: ApplianceCategory) => void;
}

/** Memoized, because the enclosing form renders on every keystroke. */
export const ApplianceCategoryPicker = memo(function ApplianceCategoryPicker({
  value,
  onChange,
}: ApplianceCategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {APPLIANCE_CATEGORIES.map((category) => (
        <OptionTile
          key={category}
          icon={getApplianceIcon(category)}
          label={t(`labels.applianceCategoryShort.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
});
