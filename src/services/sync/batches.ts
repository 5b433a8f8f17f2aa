// The server accepts 5 MB; the rest is left for the envelope.
const MAX_BATCH_BYTES = 4_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Splits `items` into consecutive batches whose JSON fits one request. */
export function splitByByteSize<Item>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  let batch: Item[] = [];
  let batchBytes = 0;
  for (const item of items) {
    const itemBytes = JSON.stringify(item).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (batch.length > 0 && batchBytes + itemBytes > MAX_BATCH_BYTES) {
      batches.push(batch);
      batch = [];
      batchBytes = 0;
    }
    batch.push(item);
    batchBytes += itemBytes;
  }
  return batch.length > 0 ? [...batches, batch] : batches;
}
