import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../src/i18n/i18n';
import { AndroidDatePicker } from '../../src/services/device/AndroidDatePicker';
import { IosDatePicker } from '../../src/services/device/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');

const CHOSEN_DATE = new Date(2027, 0, 28, 10);
const props = {
  mode: 'date' as const,
  value: new Date(2027, 0, 26, 10),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

describe('AndroidDatePicker', () => {
  it('confirms the value chosen in the dialog', () => {
    render(<AndroidDatePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  it('cancels when the dialog is dismissed', () => {
    render(<AndroidDatePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(<AndroidDatePicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  beforeEach(() => {
    render(
      <I18nextProvider i18n={createI18n('en')}>
        <IosDatePicker {...props} />
      </I18nextProvider>,
    );
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, CHOSEN_DATE);
  });

  it('confirms the selection on Done', () => {
    fireEvent.press(screen.getByRole('button', { name: /done/i }));

    expect(props.onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  it('drops the selection on Cancel', () => {
    fireEvent.press(screen.getByRole('button', { name: /cancel/i }));

    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
