import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '../../src/services/device/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const backdropStyle: CSSProperties = { flex: 1, display: 'flex', background: '#0008' };
const formStyle: CSSProperties = {
  margin: 'auto',
  display: 'grid',
  gridAutoRows: 44,
  gap: 12,
  width: 220,
  padding: 20,
  borderRadius: 16,
  background: 'white',
};

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, onConfirm, onCancel } = props;
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));

  // Like the system pickers, this changes only the part of `value` that `mode` names.
  function confirmValue(): void {
    const date = mode === 'date' ? text : format(value, INPUT_FORMATS.date);
    const time = mode === 'time' ? text : format(value, INPUT_FORMATS.time);
    onConfirm(parse(`${date} ${time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value));
  }

  return (
    <Modal transparent aria-label="System picker" onRequestClose={onCancel}>
      <div style={backdropStyle}>
        <div style={formStyle}>
          <input
            aria-label="Picker value"
            type={mode}
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
          <button disabled={text === ''} onClick={confirmValue}>
            OK
          </button>
          <button onClick={onCancel}>Dismiss</button>
        </div>
      </div>
    </Modal>
  );
}
