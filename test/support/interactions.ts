import { act, fireEvent, screen } from '@testing-library/react-native';

type AccessibleName = string | RegExp;

// Each function takes the last match, because a sheet is rendered after the screen under it.

async function pressControl(role: string, name: AccessibleName) {
  const controls = await screen.findAllByRole(role, { name, disabled: false, busy: false });
  await act(async () => fireEvent.press(controls[controls.length - 1]));
}

export function pressButton(name: AccessibleName) {
  return pressControl('button', name);
}

export function selectOption(name: AccessibleName) {
  return pressControl('radio', name);
}

export function toggleCheckbox(name: AccessibleName) {
  return pressControl('checkbox', name);
}

export async function fillField(label: string, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs[inputs.length - 1], text));
}
