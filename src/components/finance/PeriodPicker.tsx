import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../domain/dates';
import { PERIOD_KINDS, type PeriodSelection } from '../../hooks/finance/usePeriodSelection';
import { useFormat } from '../../hooks/useFormat';
import { DateTimeButton } from '../ui/form/DateTimeButton';
import { FieldRow } from '../ui/form/FieldRow';
import { SegmentedControl } from '../ui/SegmentedControl';

interface PeriodPickerProps {
  selection: PeriodSelection;
}

export function PeriodPicker({ selection }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { firstDate, lastDate } = selection.period;

  return (
    <>
      <SegmentedControl
        label={t('finances.period.label')}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`finances.period.${value}`) }))}
        value={selection.kind}
        onChange={selection.selectKind}
      />
      {selection.kind === 'custom' && (
        <FieldRow>
          <DateTimeButton
            label={t('finances.period.firstDate')}
            mode="date"
            value={parseISO(firstDate)}
            valueText={formatShortDate(firstDate)}
            onChange={(date) => selection.selectFirstDate(toCalendarDate(date))}
          />
          <DateTimeButton
            label={t('finances.period.lastDate')}
            mode="date"
            value={parseISO(lastDate)}
            valueText={formatShortDate(lastDate)}
            onChange={(date) => selection.selectLastDate(toCalendarDate(date))}
          />
        </FieldRow>
      )}
    </>
  );
}
