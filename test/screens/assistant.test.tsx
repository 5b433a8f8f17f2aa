import { screen } from '@testing-library/react-native';

import { addAiExchange } from '../../src/database/repositories/aiMessages';
import { ApiError } from '../../src/services/api/apiError';
import { buildDraftResponse } from '../support/assistant';
import { createTestPart } from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, setOnline, type TestDevice } from '../support/renderApp';
import { createApplianceOrder, createDoneRepair } from '../support/repairs';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

describe('the Assistant screen', () => {
  it('disables the input offline', async () => {
    await renderApp(device, 'Assistant');

    await setOnline(device, false);

    expect(await screen.findByText('The assistant needs internet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
  });

  it('renders the lists and emphasis of a reply without their markup', async () => {
    const text =
      '3. Measure **both** coils: R < 5 & *not* 0\n   - see [the label](https://fixday.test)';
    await addAiExchange(device.database, 'diagnose', 'Why?', { text });

    await renderApp(device, 'Assistant');

    expect(await screen.findByText('Measure both coils: R < 5 & not 0')).toBeOnTheScreen();
    expect(screen.getByText('3.')).toBeOnTheScreen();
    expect(screen.getByText('see the label')).toBeOnTheScreen();
  });

  it('keeps the typed text after a timeout', async () => {
    device.server.setHandler('POST /ai/chat', () => Promise.reject(new ApiError('timeout', '')));
    await renderApp(device, 'Assistant');

    await sendMessage('It hums');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('It hums');
  });

  it('keeps the typed text of a mode while another mode is open', async () => {
    await renderApp(device, 'Assistant');
    await fillField('Message', 'It hums');

    await selectOption('Finance');
    await fillField('Message', 'Any profit?');
    await selectOption('Diagnose');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('It hums');
  });

  it('refuses a message of 4,001 characters', async () => {
    await renderApp(device, 'Assistant');

    await fillField('Message', 'a'.repeat(4001));

    expect(screen.getByText('This is too long. Shorten it to 4000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('opens the editor when a draft arrives', async () => {
    device.server.setHandler('POST /ai/chat', () => buildDraftResponse({ fault: 'Sparks' }));
    await renderApp(device, 'Assistant', { mode: 'dispatcher' });

    await sendMessage('The oven sparks');

    expect(await screen.findByDisplayValue('Sparks')).toBeOnTheScreen();
  });

  it('says so when the text describes no order', async () => {
    device.server.setHandler('POST /ai/chat', () => ({ text: '' }));
    await renderApp(device, 'Assistant', { mode: 'dispatcher' });

    await sendMessage('Hello');

    expect(await screen.findByText(/This text has no order details/)).toBeOnTheScreen();
  });
});

describe('the Error code screen', () => {
  it('labels a code with another prefix as a suggestion', async () => {
    const order = await createApplianceOrder(device.database, { errorCode: 'E18' });

    await renderApp(device, 'ErrorCode', { orderId: order.id });

    expect(await screen.findByText('Similar code: F18')).toBeOnTheScreen();
  });

  it('asks for the brand when the order has none', async () => {
    const order = await createApplianceOrder(device.database, { brand: null });

    await renderApp(device, 'ErrorCode', { orderId: order.id });

    expect(await screen.findByText('Which brand is it?')).toBeOnTheScreen();
  });

  it('flags a part that fixed the fault before and has run out', async () => {
    const part = await createTestPart(device.database, { stockMilli: 1000 });
    await createDoneRepair(device.database, {}, [{ partId: part.id }]);
    const order = await createApplianceOrder(device.database);

    await renderApp(device, 'ErrorCode', { orderId: order.id });

    expect(await screen.findByText('Out of stock')).toBeOnTheScreen();
  });
});
