import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math/range';

import { calculateOrderTotals } from '../../src/domain/orderTotals';
import type { Signature } from '../../src/domain/signature';
import { createI18n } from '../../src/i18n/i18n';
import { buildCertificateHtml } from '../../src/services/certificate/documentHtml';
import type { NamedRecords } from './buildDemoRecords';
import { getLanguage } from './dataSets';
import { addRecord, type DemoContext } from './demoContext';
import type { Workspace } from './testAccounts';

interface DemoCertificate {
  fileKey: string;
  html: string;
}

// A wave that fades out, as a quick signature does.
const SIGNATURE: Signature = [
  range(60).map((step) => ({
    x: step * 4 + 8 * Math.cos(step * 0.7),
    y: (40 - step * 0.6) * Math.sin(step * 0.7),
  })),
];

/** Adds a signed certificate to the order that was finished today. */
export function addCertificate(
  context: DemoContext,
  workspace: Workspace,
  { orders, clients }: NamedRecords,
): DemoCertificate {
  const { records, dataSet } = context;
  const order = orders.done;
  const lineItems = records.lineItems.filter(({ orderId }) => orderId === order.id);
  const totals = calculateOrderTotals({ ...order, lineItems });
  const { totalMinor } = totals;
  const language = getLanguage(dataSet);

  const id = randomUUID();
  const { fileKey, createdAt } = addRecord(
    context,
    'certificates',
    order.statusChangedAt ?? order.createdAt,
    {
      id,
      orderId: order.id,
      fileKey: `${id}.pdf`,
      totalMinor,
      currency: workspace.currency,
      signed: true,
    },
  );

  const details = {
    order: { ...order, searchText: '', totalMinor, paidMinor: totalMinor, balanceMinor: 0 },
    client: clients.smirnov,
    appliance: records.appliances.find((appliance) => appliance.id === order.applianceId) ?? null,
    lineItems,
    payments: records.payments.filter(({ orderId }) => orderId === order.id),
    totals,
  };
  const technicianName = workspace.members.find(({ role }) => role === 'owner')?.displayName ?? '';
  const html = buildCertificateHtml(
    {
      t: createI18n(language).t,
      language,
      workspace,
      technicianName,
      details,
      issuedAt: new Date(createdAt),
    },
    SIGNATURE,
  );
  return { fileKey, html };
}
