export function ReminderSettings(): null {
  return null;
}
