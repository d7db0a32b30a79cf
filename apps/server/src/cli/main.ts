#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { HostError } from '../host-error';
import { demo } from './demo';
import { serve } from './serve';
import { optionFor, readSettings, type Settings } from './settings';
import { printSetupLink } from './setup-link';

const program = new Command('family-chores').version(version);

function add(
  name: string,
  description: string,
  options: (keyof Settings)[],
  run: (settings: Settings) => Promise<void>,
): void {
  const command = program.command(name, { isDefault: name === 'serve' }).description(description);
  for (const option of options) command.addOption(optionFor(option));
  command.action((flags: Record<string, unknown>) => run(readSettings(flags, process.env)));
}

const address = ['port', 'host', 'publicUrl'] as const;
add('serve', 'serve the API and the web app', [...address, 'dataDir', 'openSignUp'], serve);
add('demo', 'serve a throwaway, lived-in household', [...address], demo);
add(
  'setup-link',
  'print a link that can start one household',
  [...address, 'dataDir'],
  printSetupLink,
);

// What the family stores is for this user's eyes only.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof HostError ? error.message : error);
  process.exit(1);
}
