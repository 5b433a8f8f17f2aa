import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from './types';

export function AndroidDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): null {
  // The library's component reopens its dialog, and so resets the selection, whenever a callback
  // prop changes identity.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, selectedValue) => onConfirm(selectedValue),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
