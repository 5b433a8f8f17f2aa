import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../context/RuntimeContext';

export interface DatePickerOptions {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

interface DatePickerControls {
  openPicker: () => void;
  /** Render this anywhere in the component. */
  picker: ReactElement | null;
}

export function useDatePicker({ mode, value, onChange }: DatePickerOptions): DatePickerControls {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(pickedValue: Date): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return {
    openPicker,
    picker: isOpen ? (
      <DatePicker
        mode={mode}
        value={value}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    ) : null,
  };
}
