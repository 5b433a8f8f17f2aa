import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

async function runProgram(program, programArguments, options = {}) {
  const { stdout } = await promisify(execFile)(program, programArguments, options);
  return stdout.trim();
}

/** PostgreSQL refuses to run as root, so root delegates to the user `nobody`. */
async function getClusterOwner() {
  if (process.getuid() !== 0) return {};
  return {
    uid: Number(await runProgram('id', ['-u', 'nobody'])),
    gid: Number(await runProgram('id', ['-g', 'nobody'])),
  };
}

/** Starts a PostgreSQL cluster of its own, on a Unix socket, for tests that stop the database. */
export async function startTemporaryCluster() {
  const binaryDirectory = await runProgram('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'fixday-cluster-'));
  const owner = await getClusterOwner();
  if (owner.uid) await chown(directory, owner.uid, owner.gid);

  const options = {
    ...owner,
    cwd: directory,
    env: { PGDATA: join(directory, 'data'), LC_ALL: 'C' },
  };
  const runTool = (name, ...toolArguments) =>
    runProgram(join(binaryDirectory, name), toolArguments, options);
  const start = () =>
    runTool('pg_ctl', 'start', '--log=server.log', `--options=-h '' -k '${directory}'`);
  // An immediate stop skips the checkpoint, so the next start goes through crash recovery.
  const crash = () => runTool('pg_ctl', 'stop', '--mode=immediate');

  await runTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();

  return {
    databaseUrl: `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(directory)}`,
    start,
    crash,
    async remove() {
      await crash();
      await rm(directory, { recursive: true });
    },
  };
}
