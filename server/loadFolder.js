import { readdirSync } from 'node:fs';

/** Imports every module of a folder, in name order, as [name, module] pairs. */
export function loadFolder(folder) {
  const files = readdirSync(folder).filter((file) => file.endsWith('.js'));
  return Promise.all(
    files.sort().map(async (file) => [file.slice(0, -3), await import(new URL(file, folder))]),
  );
}
