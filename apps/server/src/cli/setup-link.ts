import { askHolder } from '../db/folder-lock';
import { openDatabase } from '../db/open-database';
import { HostError } from '../host-error';
import { makeSetupPath } from '../households/setup-link';
import { serverUrl } from './address';
import { log } from './run-server';
import type { Settings } from './settings';

async function makeLink(settings: Settings): Promise<string> {
  const database = await openDatabase(settings, log);
  const path = await makeSetupPath(database.db, Date.now()).finally(database.close);
  return serverUrl(settings, settings.port) + path;
}

export async function printSetupLink(settings: Settings): Promise<void> {
  const fromServer = settings.databaseUrl ? null : await askHolder(settings.dataDir, 'setup-link');
  if (fromServer === '')
    throw new HostError('The server is still starting. Try again in a moment.');
  console.log(fromServer ?? (await makeLink(settings)));
}
