import { chunk, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { clampFutureTimestamps } from '../../src/modules/sync/timestamps.js';
import {
  applyChanges,
  buildEdit,
  buildInsert,
  buildLineItem,
  createOrder,
  getRecord,
} from '../support/changes.js';
import { createOwner } from '../support/devices.js';
import { advanceClock, useTestServer } from '../support/testServer.js';

const YEAR_MS = 365 * 24 * 3_600_000;

function createInstantFromNow(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

describe('a device whose clock is a year ahead', () => {
  const server = useTestServer();
  let device;
  let order;

  function editNotes(notes, updatedAt) {
    return applyChanges(device, [buildEdit(order, { notes }, updatedAt)]);
  }

  beforeEach(async () => {
    device = await createOwner(server);
    order = await createOrder(device);
    // With the clock stopped, every push of a test arrives in the same millisecond.
    advanceClock({ minutes: 1 });
  });

  it("has its timestamps clamped to the server's time", async () => {
    const futureInstant = createInstantFromNow(YEAR_MS);
    const lineItem = buildLineItem(order, { createdAt: futureInstant, removedAt: futureInstant });

    await applyChanges(device, [{ ...lineItem, updatedAt: futureInstant }]);

    const now = createInstantFromNow(0);
    expect(await getRecord(device, lineItem)).toMatchObject({
      createdAt: now,
      updatedAt: now,
      removedAt: now,
    });
  });

  it('can still plan a visit in the future', async () => {
    const visitStart = createInstantFromNow(YEAR_MS);

    await applyChanges(device, [buildEdit(order, { visitStart }, visitStart)]);

    expect((await getRecord(device, order)).visitStart).toBe(visitStart);
  });

  it('loses to an edit that a colleague makes afterwards', async () => {
    await editNotes('Ahead', createInstantFromNow(YEAR_MS));
    advanceClock({ minutes: 1 });

    await editNotes('Colleague', createInstantFromNow(-30_000));

    expect((await getRecord(device, order)).notes).toBe('Colleague');
  });

  it('keeps a recount before the use that followed it', async () => {
    const part = buildInsert('parts', { name: 'Drain pump' });
    const partId = part.recordId;
    const recount = buildInsert(
      'stockMoves',
      { partId, reason: 'adjust', countedMilli: 2000 },
      createInstantFromNow(YEAR_MS),
    );
    const use = {
      ...buildLineItem(order, { partId }),
      updatedAt: createInstantFromNow(YEAR_MS + 60_000),
    };

    await applyChanges(device, [part, recount, use]);

    expect((await getRecord(device, recount)).createdAt).toBe(createInstantFromNow(-1));
    expect((await getRecord(device, use)).createdAt).toBe(createInstantFromNow(0));
  });

  it('wins with an edit stamped just after a version that is ahead of the server', async () => {
    await editNotes('First', createInstantFromNow(YEAR_MS));
    await editNotes('Second', createInstantFromNow(YEAR_MS + 1));
    const { updatedAt } = await getRecord(device, order);

    await editNotes('Third', new Date(Date.parse(updatedAt) + 1).toISOString());

    expect((await getRecord(device, order)).notes).toBe('Third');
  });
});

describe('clampFutureTimestamps', () => {
  it('keeps the order of a queue, wherever it is split into pushes', () => {
    const timestampsArbitrary = fc.uniqueArray(fc.integer({ min: 990, max: 1040 }), {
      maxLength: 30,
      size: 'max',
    });

    const property = fc.property(
      timestampsArbitrary,
      fc.integer({ min: 1, max: 8 }),
      fc.nat(5),
      (timestamps, pushSize, pushIntervalMs) => {
        const queue = timestamps
          .map((timestampMs) => new Date(timestampMs).toISOString())
          .sort()
          .map((updatedAt) => buildInsert('parts', {}, updatedAt));
        const clock = { nowMs: 1000, latestTimestampMs: 995 };

        const clampedInstants = chunk(queue, pushSize).flatMap((changes) => {
          const { writes, latestTimestampMs } = clampFutureTimestamps(changes, clock);
          Object.assign(clock, { nowMs: clock.nowMs + pushIntervalMs, latestTimestampMs });
          return writes.map((write) => write.updatedAt);
        });

        expect(clampedInstants).toEqual(uniq(clampedInstants).sort());
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
