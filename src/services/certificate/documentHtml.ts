import { getCompletionDate } from '../../domain/orderCompletion';
import { getOrderNumberText } from '../../domain/orderNumber';
import type { Signature } from '../../domain/signature';
import { createFormatter } from '../../i18n/formatter';
import {
  renderSignatureLines,
  renderTotalInWords,
  renderTotals,
  renderWarranty,
} from './documentFooter';
import { estimateHeaderHeight, renderHeader } from './documentHeader';
import type { DocumentInput, TemplateContext } from './documentInput';
import { renderItems } from './documentItems';
import { DOCUMENT_STYLES } from './documentStyles';
import { html, type HtmlValue } from './html';

interface DocumentContent {
  title: string;
  dateLines: string[];
  footer: HtmlValue;
}

function createTemplateContext(input: DocumentInput): TemplateContext {
  const { t, language, workspace } = input;
  return { ...input, format: createFormatter({ t, language, currency: workspace.currency }) };
}

function renderDocument(
  context: TemplateContext,
  { title, dateLines, footer }: DocumentContent,
): string {
  const number = context.t('certificate.document.number', {
    number: getOrderNumberText(context.details.order),
  });
  const documentName = `${title} ${number}`;
  const documentTitle = { title, referenceLines: [number, ...dateLines] };
  const headerHeight = estimateHeaderHeight(context, documentTitle);

  return html`<!doctype html>
    <html lang="${context.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${documentName}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        ${renderHeader(context, documentTitle)}
        ${renderItems(context, { headerHeight, documentName })}
        <footer>${footer}</footer>
      </body>
    </html>`.markup;
}

export function buildCertificateHtml(
  input: DocumentInput,
  clientSignature: Signature | null,
): string {
  const context = createTemplateContext(input);
  const { t, format, details, issuedAt } = context;
  const number = getOrderNumberText(details.order);
  const completedAt = getCompletionDate(details.order, issuedAt);

  return renderDocument(context, {
    title: t('certificate.document.certificateTitle'),
    dateLines: [
      t('certificate.document.received', { date: format.formatLongDate(details.order.createdAt) }),
      t('certificate.document.completed', { date: format.formatLongDate(completedAt) }),
    ],
    footer: [
      renderTotals(context, { hasPaymentRows: true }),
      renderTotalInWords(context),
      renderWarranty(context),
      // The number ties the signatures to the order when they fall on a page of their own.
      html`<p>${t('certificate.document.acceptance', { number })}</p>`,
      renderSignatureLines(context, clientSignature),
    ],
  });
}

export function buildEstimateHtml(input: DocumentInput): string {
  const context = createTemplateContext(input);
  const { t, format, details, issuedAt } = context;

  return renderDocument(context, {
    title: t('certificate.document.estimateTitle'),
    dateLines: [format.formatLongDate(issuedAt)],
    footer: [
      renderTotals(context, { hasPaymentRows: details.order.paidMinor !== 0 }),
      renderTotalInWords(context),
      html`<p>${t('certificate.document.estimateTerms')}</p>`,
      renderSignatureLines(context, null),
    ],
  });
}
