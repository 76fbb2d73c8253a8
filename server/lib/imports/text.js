import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from '../errors.js';

export const MAX_MEGABYTES = 50;

async function readBytes(file) {
  try {
    if ((await stat(file)).size <= MAX_MEGABYTES * 1e6) return await readFile(file);
  } catch (error) {
    throw new OperatorError(`Cannot read ${file}: ${error.message}`);
  }
  throw new OperatorError(`${file} is over the limit of ${MAX_MEGABYTES} MB. Split it into smaller files.`);
}

export const readText = async (file) => decodeText(await readBytes(file));

/** UTF-8 bytes as text, with `\n` for every kind of line ending. */
export function decodeText(bytes) {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  // The decoder puts U+FFFD for each byte that it cannot read; neither database stores NUL.
  const unreadable = text.search(/[\uFFFD\0]/);
  if (unreadable < 0) return text;
  const line = text.slice(0, unreadable).split('\n').length;
  throw new OperatorError(
    `Line ${line} is not UTF-8 text. Save the file as "CSV UTF-8" and import it again.`,
  );
}
