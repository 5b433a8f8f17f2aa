import type { Language } from '../../src/domain/enumerations';

/** `long` is Russian with the longest names and amounts that a screen must hold. */
export const DATA_SETS = ['en', 'ru', 'long'] as const;

export type DataSet = (typeof DATA_SETS)[number];

export type DemoText = [en: string, ru: string, long?: string];

export function selectText([en, ru, long = ru]: DemoText, dataSet: DataSet): string {
  return { en, ru, long }[dataSet];
}

export function getLanguage(dataSet: DataSet): Language {
  return dataSet === 'en' ? 'en' : 'ru';
}
