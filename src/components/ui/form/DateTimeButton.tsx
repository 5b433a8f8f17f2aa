import type { ReactElement } from 'react';

import { type DatePickerOptions, useDatePicker } from '../../../hooks/useDatePicker';
import { useFormat } from '../../../hooks/useFormat';
import { PickerButton } from './PickerButton';

interface DateTimeButtonProps extends DatePickerOptions {
  label: string;
  /** Replaces the default text, which is the relative date or the time. */
  valueText?: string;
}

export function DateTimeButton({
  label,
  mode,
  value,
  valueText,
  onChange,
}: DateTimeButtonProps): ReactElement {
  const { formatRelativeDate, formatTime } = useFormat();
  const { openPicker, picker } = useDatePicker({ mode, value, onChange });
  const formatValue = mode === 'date' ? formatRelativeDate : formatTime;

  return (
    <>
      <PickerButton
        label={label}
        trailingIcon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        value={valueText ?? formatValue(value)}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
