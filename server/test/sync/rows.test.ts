import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { appliedChanges } from '../../src/database/schema/workspaces.js';
import { findExistingIds } from '../../src/modules/sync/rows.js';
import { createOwner } from '../support/devices.js';
import { runSql, useTestServer } from '../support/testServer.js';

const server = useTestServer();

it('reads no other row of a workspace that has no statistics yet', async () => {
  const workspaceId = (await createOwner(server)).workspace.id;
  await runSql(
    server,
    'insert into applied_changes select $1, gen_random_uuid() from generate_series(1, 20000)',
    [workspaceId],
  );
  const unknownIds = Array.from({ length: 1000 }, () => randomUUID());

  const { rows } = await server.database.transaction(async (transaction) => {
    await findExistingIds(transaction, appliedChanges, workspaceId, unknownIds);
    return transaction.execute(`
      select (seq_tup_read + idx_tup_fetch)::integer as "readRowCount"
      from pg_stat_xact_user_tables where relname = 'applied_changes'`);
  });

  expect(rows).toEqual([{ readRowCount: 0 }]);
});
