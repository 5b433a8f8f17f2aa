import type { TFunction } from 'i18next';

/** A code from a newer server, which this version of the app lacks, gets the general message. */
export function translateErrorCode(t: TFunction, code: string): string {
  return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
}
