import { compact } from 'es-toolkit/array/compact';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatPhoneNumber } from '../../domain/phone';
import { joinText } from '../../domain/text';
import type { TemplateContext } from './documentInput';
import { html, type Html } from './html';
import { estimateTextHeight } from './pagination';

export interface DocumentTitle {
  title: string;
  /** The number and the dates, one to a line. */
  referenceLines: string[];
}

// The labels, gaps and rule of the header, in CSS pixels.
const FIXED_HEIGHT = 125;
const CHARACTERS_PER_LINE = { workspaceName: 22, letterhead: 48, column: 37, page: 77 };

function getClientLines({ details: { client, order } }: TemplateContext): string[] {
  return compact([client.name, formatPhoneNumber(client.phone), order.address]);
}

function getApplianceLines({ t, details: { appliance } }: TemplateContext): string[] {
  if (!appliance) return [];
  const { category, brand, model, serial } = appliance;
  const isCategoryRedundant = category === 'other' && Boolean(brand ?? model);
  return compact([
    joinText(
      [!isCategoryRedundant && t(`labels.applianceCategory.${category}`), brand, model],
      ' ',
    ),
    serial && t('certificate.document.serial', { serial }),
  ]);
}

function getFaultText({ details: { order } }: TemplateContext): string {
  return order.errorCode ? `${order.fault} (${order.errorCode})` : order.fault;
}

function renderLines(lines: string[]): Html[] {
  return lines.flatMap((line) => line.split('\n')).map((line) => html`<div>${line}</div>`);
}

function renderColumn(label: string, [heading, ...lines]: string[]): Html | null {
  if (heading === undefined) return null;
  return html`<div>
    <div class="muted">${label}</div>
    <b>${heading}</b>
    ${renderLines(lines)}
  </div>`;
}

/** Renders everything above the table of items. */
export function renderHeader(
  context: TemplateContext,
  { title, referenceLines }: DocumentTitle,
): Html {
  const { t, workspace } = context;
  return html`
    <header class="columns">
      <div>
        <div class="workspace">${workspace.name}</div>
        <div class="muted">${renderLines([workspace.certificateHeader])}</div>
      </div>
      <div class="title">
        <h1>${title}</h1>
        <div class="muted">${renderLines(referenceLines)}</div>
      </div>
    </header>
    <section class="columns">
      ${renderColumn(t('certificate.document.client'), getClientLines(context))}
      ${renderColumn(t('certificate.document.appliance'), getApplianceLines(context))}
    </section>
    <section>
      <div class="muted">${t('certificate.document.fault')}</div>
      ${renderLines([getFaultText(context)])}
    </section>
  `;
}

function estimateColumnHeight(lines: string[]): number {
  return sumBy(lines, (line) => estimateTextHeight(line, CHARACTERS_PER_LINE.column));
}

export function estimateHeaderHeight(
  context: TemplateContext,
  { referenceLines }: DocumentTitle,
): number {
  const { name, certificateHeader } = context.workspace;
  const letterheadHeight = Math.max(
    estimateTextHeight(certificateHeader, CHARACTERS_PER_LINE.letterhead),
    estimateColumnHeight(referenceLines),
  );
  const columnsHeight = Math.max(
    estimateColumnHeight(getClientLines(context)),
    estimateColumnHeight(getApplianceLines(context)),
  );
  return (
    FIXED_HEIGHT +
    estimateTextHeight(name, CHARACTERS_PER_LINE.workspaceName) +
    letterheadHeight +
    columnsHeight +
    estimateTextHeight(getFaultText(context), CHARACTERS_PER_LINE.page)
  );
}
