const LOCAL_HOUR = 11;

/**
 * Returns the zone where it is now late morning. There a run never crosses midnight and the demo day
 * is in progress, with no fake clock for the server to disagree with.
 */
export function getLateMorningTimeZone(): string {
  const offsetHours = LOCAL_HOUR - new Date().getUTCHours();
  // The sign in an Etc/GMT name is the opposite of the offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
