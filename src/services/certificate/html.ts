import { escape } from 'es-toolkit/string/escape';

/** Markup that `html` built, and that is therefore safe to insert unescaped. */
export interface Html {
  markup: string;
}

/** Null and false insert nothing, so a fragment can be conditional. */
export type HtmlValue = Html | string | number | null | false | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every inserted string, so users' text never becomes markup. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw(strings, ...values.map(toMarkup)) };
}
