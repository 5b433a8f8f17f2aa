import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';
import { object, string } from 'yup';

import { FormSheet } from '../../src/components/ui/form/FormSheet';
import { TextField } from '../../src/components/ui/form/TextField';
import { UiProviders } from '../../src/components/ui/UiProviders';
import { useForm } from '../../src/hooks/useForm';
import { createI18n } from '../../src/i18n/i18n';

const i18n = createI18n('en');

async function renderFailingSheet() {
  const onClose = jest.fn();

  function NoteSheet() {
    const form = useForm({
      initialValues: { note: '' },
      schema: object({ note: string() }),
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
        <NoteSheet />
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

  it('shows a failed save over the sheet and keeps the text', async () => {
    const { modal, input } = await renderFailingSheet();
    fireEvent.changeText(input, 'Third floor');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await within(modal).findByText(i18n.t('errors.unknown'));

    expect(input).toHaveDisplayValue('Third floor');
  });
});
