import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeServer } from '../../dev/fakeServer/fakeServer';
import * as openDatabaseModule from '../../src/database/openDatabase';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { StackParamList } from '../../src/navigation/routes';
import { openTestDatabase } from './database';
import { createFakeServices } from './fakeServices';
import { signInTestDevice } from './signInTestDevice';

/** Returns a device whose `database` the factories can fill, before or after `renderApp`. */
export async function createTestDevice({ isSignedIn = true, server = createFakeServer() } = {}) {
  const services = createFakeServices(server.httpConfig);
  if (isSignedIn) await signInTestDevice(services);
  const database = await openTestDatabase({ connection: await services.openSqliteConnection() });
  return { services, server, database };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export async function openRoute<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
) {
  await waitFor(() =>
    expect(navigationRef.isReady() && navigationRef.getRootState()?.routeNames).toContain(name),
  );
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

/** Starts the production app on `device`, and opens the route `name` if one is given. */
export async function renderApp<Name extends keyof StackParamList>(
  device: TestDevice,
  name?: Name,
  params?: StackParamList[Name],
) {
  // The app shares the test's handle, so their transactions queue and screens see the test's writes.
  jest.spyOn(openDatabaseModule, 'openDatabase').mockResolvedValueOnce(device.database);
  // Queries and sync update the screen at times that no act() call can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  render(<App services={device.services} />);
  if (name) {
    await openRoute(name, params);
  } else {
    await waitFor(() =>
      expect(navigationRef.isReady() || screen.queryAllByRole('button').length > 0).toBe(true),
    );
  }
}

export async function setOnline({ services }: TestDevice, isOnline: boolean) {
  await act(async () => services.network.setOnline(isOnline));
}

/** Answers the open date or time picker with `value`; null cancels it. */
export async function answerDatePicker({ services }: TestDevice, value: Date | null) {
  await waitFor(() => expect(services.DatePicker).toHaveBeenCalled());
  const props = services.DatePicker.mock.lastCall?.[0];
  services.DatePicker.mockClear();
  await act(async () => (value ? props?.onConfirm(value) : props?.onCancel()));
}
