import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { convert as convertRoublesToWords } from 'number-to-words-ru';

import { MINOR_PER_UNIT } from '../../domain/money';
import { buildSignaturePath, getSignatureBounds, type Signature } from '../../domain/signature';
import { joinText } from '../../domain/text';
import {
  calculateWarranty,
  getSuggestedWarrantyMonths,
  type Warranty,
} from '../../domain/warranty';
import type { TemplateContext } from './documentInput';
import { html, type Html } from './html';

// A signature is scaled down to fit its line, but a small one is not enlarged.
const MIN_VIEW_BOX_HEIGHT = 100;

function renderSumRow(label: string, value: string, className = ''): Html {
  return html`<div class="${className}">
    <span>${label}</span>
    <span class="number">${value}</span>
  </div>`;
}

function renderDiscountRows({ t, format, details: { order, totals } }: TemplateContext): Html[] {
  if (totals.discountMinor === 0) return [];
  const percent = order.discountType === 'percent' && format.formatPercent(order.discountValue);
  return [
    renderSumRow(
      t('certificate.document.subtotal'),
      format.formatExactAmount(totals.subtotalMinor),
    ),
    renderSumRow(
      joinText([t('certificate.document.discount'), percent], ' '),
      format.formatExactAmount(-totals.discountMinor),
    ),
  ];
}

function renderPaymentRows({ t, format, details: { order, payments } }: TemplateContext): Html[] {
  const methods = payments
    .filter((payment) => payment.kind === 'payment')
    .map((payment) => t(`certificate.document.paymentMethod.${payment.method}`));
  const paidLabel = joinText([t('certificate.document.paid'), uniq(methods).join(', ')], ' ');
  const balanceLabel = t(`certificate.document.${order.balanceMinor < 0 ? 'overpaid' : 'due'}`);
  const refunds = payments.filter((payment) => payment.kind === 'refund');
  const refundedMinor = sumBy(refunds, (refund) => refund.amountMinor);
  const refundRow = renderSumRow(
    t('certificate.document.refunded'),
    format.formatExactAmount(refundedMinor),
  );
  return [
    renderSumRow(paidLabel, format.formatExactAmount(order.paidMinor + refundedMinor)),
    ...(refundedMinor > 0 ? [refundRow] : []),
    renderSumRow(balanceLabel, format.formatExactAmount(Math.abs(order.balanceMinor))),
  ];
}

export function renderTotals(
  context: TemplateContext,
  { hasPaymentRows }: { hasPaymentRows: boolean },
): Html {
  const total = context.format.formatExactMoney(context.details.totals.totalMinor);
  return html`<div class="totals">
    ${renderDiscountRows(context)}
    ${renderSumRow(context.t('certificate.document.total'), total, 'total')}
    ${hasPaymentRows && renderPaymentRows(context)}
  </div>`;
}

export function renderTotalInWords({
  t,
  language,
  workspace,
  details,
}: TemplateContext): Html | null {
  if (language !== 'ru' || workspace.currency !== 'RUB') return null;
  const words = convertRoublesToWords((details.totals.totalMinor / MINOR_PER_UNIT).toFixed(2));
  return html`<p><span class="muted">${t('certificate.document.totalInWords')}</span> ${words}</p>`;
}

/** An order that is not done yet shows the warranty that marking it done would give it. */
function getPrintedWarranty({
  workspace,
  details: { order },
  issuedAt,
}: TemplateContext): Warranty {
  if (order.status === 'done') return order;
  return calculateWarranty(
    issuedAt,
    getSuggestedWarrantyMonths(order, workspace.defaultWarrantyMonths),
  );
}

export function renderWarranty(context: TemplateContext): Html | null {
  const { t, format } = context;
  const { warrantyMonths, warrantyUntil } = getPrintedWarranty(context);
  if (warrantyUntil === null) return null;
  const term = t('certificate.document.warrantyTerm', { count: warrantyMonths });
  const date = format.formatLongDate(warrantyUntil);
  return html`<p class="warranty">
    <b>${term}</b>, ${t('certificate.document.warrantyScope', { date })}
  </p>`;
}

function renderSignature(signature: Signature): Html {
  const { x, y, width, height } = getSignatureBounds(signature);
  const viewBoxHeight = Math.max(height, MIN_VIEW_BOX_HEIGHT);
  const viewBox = [x, y + height - viewBoxHeight, Math.max(width, 1), viewBoxHeight].join(' ');
  return html`<svg viewBox="${viewBox}" preserveAspectRatio="xMidYMax meet">
    <path d="${buildSignaturePath(signature)}" />
  </svg>`;
}

function renderSignatureLine(role: string, name: string, signature: Signature | null): Html {
  return html`<div>
    <div class="signature">${signature && renderSignature(signature)}</div>
    <span class="muted">${role}</span> ${name}
  </div>`;
}

export function renderSignatureLines(
  { t, technicianName, details }: TemplateContext,
  clientSignature: Signature | null,
): Html {
  return html`<div class="columns">
    ${renderSignatureLine(t('certificate.document.technician'), technicianName, null)}
    ${renderSignatureLine(t('certificate.document.client'), details.client.name, clientSignature)}
  </div>`;
}
