import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last control of that name, as a sheet is rendered after the screen under it. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls[controls.length - 1]));
}

export async function fillField(label: string, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs[inputs.length - 1], text));
}
