import { type ReactElement, useState } from 'react';

import { useServices } from '../../../context/RuntimeContext';
import { useFormat } from '../../../hooks/useFormat';
import { PickerButton } from './PickerButton';

interface DateTimeButtonProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

export function DateTimeButton({
  label,
  mode,
  value,
  onChange,
}: DateTimeButtonProps): ReactElement {
  const { DatePicker } = useServices();
  const { formatRelativeDate, formatTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(pickedValue: Date): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        value={mode === 'date' ? formatRelativeDate(value) : formatTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
