import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readConfig } from '../src/core/config';
import { openEngine } from '../src/core/database/database';
import { closeApp, openApp } from '../src/open-app';
import { createServices } from '../src/services/create-services';

/** Migrates one template database, which each worker clones. */
export default async function setUp(project) {
  const scratch = mkdtempSync(join(tmpdir(), 'club-test-'));
  const prefix = `club_test_${randomUUID().slice(0, 8)}`;
  const admin = project.getProvidedContext().database === 'postgres' && new pg.Client(process.env.TEST_DATABASE_URL);
  const env = {};
  if (admin) {
    await admin.connect();
    await admin.query(`create database ${prefix}`);
    env.DATABASE_URL = new URL(prefix, process.env.TEST_DATABASE_URL).href;
  }
  const config = readConfig({ data: join(scratch, 'template') }, env);
  const engine = await openEngine(config);
  await closeApp(await openApp(config, engine, createServices(config)));
  await engine.close();
  project.provide('template', { scratch, prefix });

  return async () => {
    rmSync(scratch, { recursive: true, force: true });
    if (!admin) return;
    const { rows } = await admin.query('select datname from pg_database where starts_with(datname, $1)', [prefix]);
    for (const { datname } of rows) await admin.query(`drop database ${datname} with (force)`);
    await admin.end();
  };
}
