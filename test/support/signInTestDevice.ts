import { createRuntime, type Runtime } from '../../src/runtime';
import { signIn } from '../../src/services/account/session';
import type { Services } from '../../src/services/device/types';

/** Signs in and completes the first sync. Signing in erases the database, so seed it afterwards. */
export async function signInTestDevice(services: Services): Promise<Runtime> {
  const runtime = await createRuntime(services);
  await signIn(runtime);
  await runtime.syncEngine.syncAll();
  return runtime;
}
