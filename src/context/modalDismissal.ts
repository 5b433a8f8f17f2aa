import { delay } from 'es-toolkit/promise/delay';
import { Platform } from 'react-native';

// UIKit drops a presentation (a Modal, the share sheet, a picker) that starts while another view
// controller is being dismissed, and an unmounted Modal emits no onDismiss event to wait for.
// The app's modals have no native animation, so a dismissal ends within a few frames.
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 100 : 0;

let dismissalEndMs = 0;

export function recordModalDismissal(): void {
  dismissalEndMs = performance.now() + DISMISSAL_DURATION_MS;
}

export function isModalDismissing(): boolean {
  return performance.now() < dismissalEndMs;
}

/** Await this between closing a sheet and opening a system screen. */
export function waitForModalDismissal(): Promise<void> {
  return delay(DISMISSAL_DURATION_MS);
}
