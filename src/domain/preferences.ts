import type { Language, MapsApp, PaymentMethod } from './enumerations';

/** Settings of this device. They do not sync. */
export interface Preferences {
  language: Language | 'system';
  mapsApp: MapsApp;
  /** Null turns visit reminders off. */
  reminderLeadMinutes: number | null;
  lastPaymentMethod: PaymentMethod;
  calendarScope: 'mine' | 'everyone';
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  mapsApp: 'system',
  reminderLeadMinutes: 60,
  lastPaymentMethod: 'cash',
  calendarScope: 'everyone',
};
