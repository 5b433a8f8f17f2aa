import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { object, string } from 'yup';

import { FormSheet } from '../../src/components/ui/form/FormSheet';
import { TextField } from '../../src/components/ui/form/TextField';
import { UiProviders } from '../../src/components/ui/UiProviders';
import { useForm } from '../../src/hooks/useForm';
import { createI18n } from '../../src/i18n/i18n';
import { pressButton } from '../support/interactions';

const i18n = createI18n('en');

async function renderFailingSheet() {
  const onClose = jest.fn();

  function NoteSheet() {
    const form = useForm({
      initialValues: { note: '' },
      schema: object({ note: string().max(20) }),
      onSubmit: () => Promise.reject(new Error('The disk is full')),
    });
    return (
      <FormSheet form={form} title="New note" onClose={onClose}>
        <TextField name="note" label="Note" />
      </FormSheet>
    );
  }

  render(
    <I18nextProvider i18n={i18n}>
      <UiProviders>
        <NavigationContainer>
          <NoteSheet />
        </NavigationContainer>
      </UiProviders>
    </I18nextProvider>,
  );
  return {
    onClose,
    input: await screen.findByLabelText('Note'),
    modal: screen.UNSAFE_getByType(Modal),
  };
}

describe('FormSheet', () => {
  it("closes on Android's back button", async () => {
    const { modal, onClose } = await renderFailingSheet();

    fireEvent(modal, 'requestClose');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('asks about unsaved text from inside its own modal, as iOS requires', async () => {
    const { modal, input } = await renderFailingSheet();
    fireEvent.changeText(input, 'Third floor');

    fireEvent(modal, 'requestClose');

    expect(await within(modal).findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('presents no second modal for a dialog on iOS', async () => {
    const { modal, input } = await renderFailingSheet();
    fireEvent.changeText(input, 'Third floor');

    fireEvent(modal, 'requestClose');

    await screen.findByText('Discard changes?');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  });

  it('closes the keyboard of the screen under it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await renderFailingSheet();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('centres the focused input in the space that the keyboard leaves', async () => {
    await renderFailingSheet();
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const focusedInput = screen.UNSAFE_getByType(TextInput).instance;
    focusedInput.measureLayout = (_view: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(16, 400, 288, 48);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 248 } } });

    DeviceEventEmitter.emit('keyboardDidShow', {});

    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 300 });
  });

  it("translates the Next button of iOS's number pad", async () => {
    const { input } = await renderFailingSheet();

    expect(input).toHaveProp('inputAccessoryViewButtonLabel', 'Next');
  });

  it("announces a field's error to a screen reader", async () => {
    const { input } = await renderFailingSheet();
    fireEvent.changeText(input, 'Third floor, second door on the left');

    await pressButton('Save');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        i18n.t('validation.invalid'),
      ),
    );
  });

  it('shows a failed save over the sheet and keeps the text', async () => {
    const { modal, input } = await renderFailingSheet();
    fireEvent.changeText(input, 'Third floor');

    await pressButton('Save');
    await within(modal).findByText(i18n.t('errors.unknown'));

    expect(input).toHaveDisplayValue('Third floor');
  });
});
