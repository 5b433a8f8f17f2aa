import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from '../src/database/connection.js';
import { loadDump } from '../src/database/dump.js';
import { createConnectionError } from '../src/entryPoint.js';

const MAINTENANCE_DATABASE = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE));
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw createConnectionError(error);
  } finally {
    await client.end();
  }
}

function createEmptyDatabase(databaseUrl: string): Promise<void> {
  const name = getQuotedDatabaseName(databaseUrl);
  return runAdminStatement(
    databaseUrl,
    `create database ${name} template template0 encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE;
    if (!isMissing) throw createConnectionError(error);
    await createEmptyDatabase(databaseUrl);
  } finally {
    await client.end();
  }
}

/** Creates an empty database in the cluster of `databaseUrl`, and returns its URL. */
export async function createTemporaryDatabase(databaseUrl: string): Promise<string> {
  const temporaryUrl = replaceDatabaseName(
    databaseUrl,
    `fixday_test_${randomBytes(6).toString('hex')}`,
  );
  await createEmptyDatabase(temporaryUrl);
  return temporaryUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminStatement(
    databaseUrl,
    `drop database ${getQuotedDatabaseName(databaseUrl)} with (force)`,
  );
}

export async function dumpDatabase(databaseUrl: string, dumpPath: string): Promise<void> {
  await promisify(execFile)('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
}

/** Replaces the content of a database that a running server is connected to. */
export async function replaceWithDump(
  database: Database,
  databaseUrl: string,
  dumpPath: string,
): Promise<void> {
  await database.execute(sql`drop schema public, drizzle cascade`);
  await database.execute(sql`create schema public`);
  await loadDump(databaseUrl, dumpPath);
}
