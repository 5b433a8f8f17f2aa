import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodSelection } from '../../hooks/finance/usePeriodSelection';
import { useFormat } from '../../hooks/useFormat';
import { PeriodPicker } from '../finance/PeriodPicker';
import { Button } from '../ui/Button';
import { PickerButton } from '../ui/form/PickerButton';
import { IconText } from '../ui/IconText';
import { Sheet } from '../ui/overlay/Sheet';

interface PeriodPickerButtonProps {
  selection: PeriodSelection;
}

export function PeriodPickerButton({ selection }: PeriodPickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const periodText = formatPeriod(selection.period);

  return (
    <>
      <PickerButton
        icon="calendar-blank-outline"
        label={t('finances.period.label')}
        value={periodText}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('finances.period.label')}
          subtitle={periodText}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <PeriodPicker selection={selection} />
          <IconText
            icon="shield-check-outline"
            color="textSecondary"
            text={t('assistant.finance.emptyMessage')}
          />
        </Sheet>
      )}
    </>
  );
}
