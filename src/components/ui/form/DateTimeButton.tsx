import type { ReactElement } from 'react';

import { type DatePickerOptions, useDatePicker } from '../../../hooks/useDatePicker';
import { useFormat } from '../../../hooks/useFormat';
import { PickerButton } from './PickerButton';

interface DateTimeButtonProps extends DatePickerOptions {
  label: string;
}

export function DateTimeButton({
  label,
  mode,
  value,
  onChange,
}: DateTimeButtonProps): ReactElement {
  const { formatRelativeDate, formatTime } = useFormat();
  const { openPicker, picker } = useDatePicker({ mode, value, onChange });

  return (
    <>
      <PickerButton
        label={label}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        value={mode === 'date' ? formatRelativeDate(value) : formatTime(value)}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
