#!/usr/bin/env node
// Each file in commands/ adds its commands to the program.
import { Command } from 'commander';
import dotenv from 'dotenv';
import { isOutage, isStorageFull } from './db/outage.js';
import { OperatorError } from './lib/errors.js';
import { loadFolder } from './loadFolder.js';
import { PACKAGE } from './package.js';

const { name, description, version } = PACKAGE;

dotenv.config({ quiet: true });

const program = new Command(name).description(description).version(version).showHelpAfterError();
for (const [, file] of await loadFolder(new URL('commands/', import.meta.url))) file.default(program);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof OperatorError) console.error(error.message);
  else if (isStorageFull(error)) console.error(`The disk is full (${error.code}). Make room and try again.`);
  else if (isOutage(error)) console.error(`The database is not answering: ${error.message || error.code}`);
  else console.error(error);
  process.exitCode = 1;
}
