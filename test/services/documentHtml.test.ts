import { range } from 'es-toolkit/math/range';
import { unescape } from 'es-toolkit/string/unescape';

import { createClock } from '../../src/database/clock';
import type { Database } from '../../src/database/database';
import { markOrderDone } from '../../src/database/repositories/orderCompletion';
import { findOrderDetails } from '../../src/database/repositories/orderDetails';
import { setOrderDiscount } from '../../src/database/repositories/orders';
import { createI18n } from '../../src/i18n/i18n';
import {
  buildCertificateHtml,
  buildEstimateHtml,
} from '../../src/services/certificate/documentHtml';
import type { DocumentInput } from '../../src/services/certificate/documentInput';
import { openTestDatabase } from '../support/database';
import {
  addTestLineItem,
  addTestPayment,
  createTestAppliance,
  createTestClient,
  createTestOrder,
  createTestPart,
} from '../support/factories';

const WORKSPACE = {
  name: 'Sever Service',
  currency: 'RUB',
  certificateHeader: 'Tax no. 77',
  defaultWarrantyMonths: 0,
};

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase({
    clock: createClock(() => new Date(2027, 0, 26, 12).getTime()),
  });
});

async function createInput(
  orderId: string,
  { language = 'en', ...fields }: Partial<DocumentInput> = {},
): Promise<DocumentInput> {
  const details = await findOrderDetails(database, orderId);
  if (!details) throw new Error(`Order ${orderId} does not exist`);
  const { t } = createI18n(language);
  const issuedAt = new Date(2027, 1, 3, 12);
  return {
    t,
    language,
    details,
    issuedAt,
    workspace: WORKSPACE,
    technicianName: 'Sergey Petrov',
    ...fields,
  };
}

function extractText(markup: string) {
  const body = markup.slice(markup.indexOf('<body>'));
  return unescape(body.replace(/<\/?b>/g, '').replace(/<[^>]+>/g, ' ')).replace(/\s+/g, ' ');
}

async function buildCertificateText(orderId: string, fields?: Partial<DocumentInput>) {
  return extractText(buildCertificateHtml(await createInput(orderId, fields), null));
}

async function createPricedOrder(totalMinor = 315_000) {
  return (await addTestLineItem(database, { unitPriceMinor: totalMinor })).orderId;
}

async function countRowsByPage(orderId: string, itemCount: number, name = 'Hose clamp') {
  await Promise.all(range(itemCount).map(() => addTestLineItem(database, { orderId, name })));
  const pages = buildCertificateHtml(await createInput(orderId), null).split(', continued');
  return pages.map((page) => page.split(name).length - 1);
}

describe('certificate', () => {
  it('names the workspace, the client, the appliance and the fault', async () => {
    const client = await createTestClient(database);
    const appliance = await createTestAppliance(database, {
      clientId: client.id,
      brand: 'Bosch',
      model: 'WLG',
      serial: '4830',
    });
    const order = await createTestOrder(database, {
      clientId: client.id,
      applianceId: appliance.id,
      address: 'Lesnaya 14',
      errorCode: 'F18',
    });

    const text = await buildCertificateText(order.id);

    expect(text).toContain('Sever Service Tax no. 77');
    expect(text).toContain('Client Anna Ivanova +7 900 123-45-67 Lesnaya 14');
    expect(text).toContain('Appliance Washer Bosch WLG Serial 4830');
    expect(text).toContain('Reported fault Does not drain (F18)');
  });

  it('escapes every text that a user typed', async () => {
    const text = '<i>"&';
    const client = await createTestClient(database, { name: text });
    const appliance = await createTestAppliance(database, {
      clientId: client.id,
      brand: text,
      model: text,
      serial: text,
    });
    const order = await createTestOrder(database, {
      clientId: client.id,
      applianceId: appliance.id,
      address: text,
      fault: text,
      errorCode: text,
    });
    await addTestLineItem(database, { orderId: order.id, name: text });
    const workspace = { ...WORKSPACE, name: text, certificateHeader: text };

    const markup = buildCertificateHtml(
      await createInput(order.id, { workspace, technicianName: text }),
      null,
    );

    expect(markup).not.toContain('<i>');
    expect(markup.match(/&lt;i&gt;&quot;&amp;/g)).toHaveLength(12);
  });

  it('leaves out purchase prices and private notes', async () => {
    const client = await createTestClient(database, { notes: 'Haggles' });
    const order = await createTestOrder(database, { clientId: client.id, notes: 'Angry dog' });
    const part = await createTestPart(database, { purchasePriceMinor: 81_234 });
    await addTestLineItem(database, { orderId: order.id, partId: part.id });

    expect(await buildCertificateText(order.id)).not.toMatch(/Haggles|Angry dog|812\.34/);
  });

  it('shows the subtotal, the discount and the total', async () => {
    const orderId = await createPricedOrder(350_000);
    await setOrderDiscount(database, orderId, { discountType: 'percent', discountValue: 1000 });

    expect(await buildCertificateText(orderId)).toContain(
      'Subtotal 3,500.00 Discount 10% −350.00 Total 3,150.00 ₽',
    );
  });

  it('prints line amounts that add up to the total', async () => {
    const line = { name: 'Freon', qtyMilli: 500, unitPriceMinor: 10_001 };
    const { orderId } = await addTestLineItem(database, line);
    await addTestLineItem(database, { ...line, orderId });

    expect(await buildCertificateText(orderId)).toContain(
      '1 Freon 0.5 100.01 50.01 2 Freon 0.5 100.01 50.00 Total 100.01 ₽',
    );
  });

  it.each([
    [100_000, 'Paid by card 1,000.00 Due 2,150.00'],
    [500_000, 'Paid by card 5,000.00 Overpaid 1,850.00'],
  ])('shows the balance after a payment of %i', async (amountMinor, expected) => {
    const orderId = await createPricedOrder();
    await addTestPayment(database, { orderId, amountMinor, method: 'card' });

    expect(await buildCertificateText(orderId)).toContain(expected);
  });

  it('lists a refund apart from the payments', async () => {
    const orderId = await createPricedOrder();
    await addTestPayment(database, { orderId, amountMinor: 315_000 });
    await markOrderDone(database, orderId, 0);
    await addTestPayment(database, { orderId, kind: 'refund', amountMinor: 100_000 });

    expect(await buildCertificateText(orderId)).toContain(
      'Paid in cash 3,150.00 Refunded 1,000.00 Due 0.00',
    );
  });

  it.each([
    [315_000, 'Три тысячи сто пятьдесят рублей 00 копеек'],
    [2_100_222, 'Двадцать одна тысяча два рубля 22 копейки'],
    [110, 'Один рубль 10 копеек'],
  ])('writes a total of %i kopecks in words in Russian', async (totalMinor, expected) => {
    const orderId = await createPricedOrder(totalMinor);

    expect(await buildCertificateText(orderId, { language: 'ru' })).toContain(expected);
  });

  it.each([
    ['en', 'RUB'],
    ['ru', 'KZT'],
  ] as const)('has no total in words in %s for %s', async (language, currency) => {
    const orderId = await createPricedOrder();
    const workspace = { ...WORKSPACE, currency };

    expect(await buildCertificateText(orderId, { language, workspace })).not.toContain('тысячи');
  });

  it('dates a done order by its completion, not by the reprint', async () => {
    const orderId = await createPricedOrder();
    await markOrderDone(database, orderId, 0);

    expect(await buildCertificateText(orderId)).toContain('Completed 26 January 2027');
  });

  it('dates an unfinished order by the day of issue', async () => {
    expect(await buildCertificateText(await createPricedOrder())).toContain(
      'Received 26 January 2027 Completed 3 February 2027',
    );
  });

  it.each([
    ['en', 'Warranty: 3 months, until 26 April 2027'],
    ['ru', 'Гарантия: 3 месяца, до 26 апреля 2027 года'],
  ] as const)('states the warranty in %s', async (language, expected) => {
    const orderId = await createPricedOrder();
    await markOrderDone(database, orderId, 3);

    expect(await buildCertificateText(orderId, { language })).toContain(expected);
  });

  it('states the default warranty of an order that is not done yet', async () => {
    const workspace = { ...WORKSPACE, defaultWarrantyMonths: 6 };

    expect(await buildCertificateText(await createPricedOrder(), { workspace })).toContain(
      'Warranty: 6 months, until 3 August 2027',
    );
  });

  it('states no warranty for an order that was finished without one', async () => {
    const workspace = { ...WORKSPACE, defaultWarrantyMonths: 6 };
    const orderId = await createPricedOrder();
    await markOrderDone(database, orderId, 0);

    expect(await buildCertificateText(orderId, { workspace })).not.toContain('Warranty');
  });

  it('ends with both signature lines', async () => {
    expect(await buildCertificateText(await createPricedOrder())).toMatch(
      /Technician Sergey Petrov Client Anna Ivanova $/,
    );
  });
});

describe('pages', () => {
  it('keeps 2 items on one page', async () => {
    const order = await createTestOrder(database);

    expect(await countRowsByPage(order.id, 2)).toEqual([2]);
  });

  it('spreads 60 items over three pages', async () => {
    const order = await createTestOrder(database);

    expect(await countRowsByPage(order.id, 60)).toEqual([18, 26, 16]);
  });

  it('puts fewer items on a page when their names wrap', async () => {
    const order = await createTestOrder(database);
    const name = 'Replacement of the drum bearings and the seal, with the tub taken apart';

    expect(await countRowsByPage(order.id, 30, name)).toEqual([11, 16, 3]);
  });

  it('starts the items on the next page when the fault fills the first', async () => {
    const order = await createTestOrder(database, { fault: 'Leaks\n'.repeat(32) });

    expect(await countRowsByPage(order.id, 2)).toEqual([0, 2]);
  });
});

describe('estimate', () => {
  it('states the total as an estimate, not as a debt', async () => {
    const text = extractText(buildEstimateHtml(await createInput(await createPricedOrder())));

    expect(text).toContain('Total 3,150.00 ₽ This is an estimate, not a bill.');
  });

  it('shows a prepayment', async () => {
    const orderId = await createPricedOrder();
    await addTestPayment(database, { orderId, amountMinor: 100_000 });

    expect(extractText(buildEstimateHtml(await createInput(orderId)))).toContain(
      'Paid in cash 1,000.00 Due 2,150.00',
    );
  });
});
