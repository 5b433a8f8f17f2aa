import type { TemplateContext } from './documentInput';
import { html, type Html } from './html';
import { estimateRowHeight, paginateRows } from './pagination';

interface ItemRow {
  position: number;
  name: string;
  quantity: string;
  price: string;
  amount: string;
  height: number;
}

interface ItemsLayout {
  /** The height that the first page has used above the table. */
  headerHeight: number;
  /** Names the document on each further page. */
  documentName: string;
}

const NAME_CHARACTERS_PER_LINE = 39;

function buildRows({ details, format }: TemplateContext): ItemRow[] {
  return details.lineItems.map((lineItem, index) => ({
    position: index + 1,
    name: lineItem.name,
    quantity: format.formatQuantity(lineItem.qtyMilli),
    price: format.formatExactAmount(lineItem.unitPriceMinor),
    amount: format.formatExactAmount(details.totals.lineAmountsMinor[index] ?? 0),
    height: estimateRowHeight(lineItem.name, NAME_CHARACTERS_PER_LINE),
  }));
}

function renderRow(row: ItemRow): Html {
  return html`<tr>
    <td class="number muted">${row.position}</td>
    <td>${row.name}</td>
    <td class="number">${row.quantity}</td>
    <td class="number">${row.price}</td>
    <td class="number">${row.amount}</td>
  </tr>`;
}

function renderTable({ t }: TemplateContext, rows: ItemRow[]): Html {
  return html`<table>
    <thead>
      <tr>
        <th class="number">${t('certificate.document.position')}</th>
        <th class="name">${t('certificate.document.items')}</th>
        <th class="number">${t('certificate.document.quantity')}</th>
        <th class="number">${t('certificate.document.price')}</th>
        <th class="number">${t('certificate.document.amount')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

/** Renders one table for each page. */
export function renderItems(
  context: TemplateContext,
  { headerHeight, documentName }: ItemsLayout,
): Html[] {
  const caption = context.t('certificate.document.continued', { documentName });
  return paginateRows(buildRows(context), headerHeight).map(
    (rows, pageIndex) => html`
      ${pageIndex > 0 && html`<div class="continuation muted">${caption}</div>`}
      ${rows.length > 0 && renderTable(context, rows)}
    `,
  );
}
