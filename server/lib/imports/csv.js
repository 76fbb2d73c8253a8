// Reads delimited text as spreadsheets save it. The separator and the header row are the ones
// that give the most known columns, which also steps over a title or an Excel `sep=` line.
import Papa from 'papaparse';
import { OperatorError } from '../errors.js';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 30;
const HEAD_LENGTH = 100_000;

// The parser takes a quotation mark as an opening one only straight after the separator.
const withoutSpaceBeforeQuotes = (text, separator) =>
  text.includes(' "')
    ? text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2')
    : text;

const parse = (text, separator, preview) =>
  Papa.parse(withoutSpaceBeforeQuotes(text, separator), { delimiter: separator, newline: '\n', preview });

const isFilled = (cell) => cell.trim() !== '';
const addBreaks = (lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines);

function findHeader(text, countKnown) {
  const guesses = SEPARATORS.flatMap((separator) =>
    parse(text.slice(0, HEAD_LENGTH), separator, MAX_ROWS_ABOVE_HEADER + 1).data.map((cells, index) => ({
      separator,
      index,
      known: countKnown(cells),
      filled: cells.filter(isFilled).length,
    })),
  );
  return guesses.sort((a, b) => b.known - a.known || b.filled - a.filled || a.index - b.index)[0];
}

function shapeFault(cells, { length }) {
  if (cells.length > length && cells.slice(length).some(isFilled))
    return `has ${cells.length} cells, but the header has ${length}; put quotation marks around a cell that holds the separator`;
  return cells.length === 1 && length > 1 ? `has one cell, but the header has ${length}` : undefined;
}

/** A table whose rows are { at, cells }, with a `fault` if misshapen. It reads little more than `maxRows`. */
export function readCsv(text, { countKnown, maxRows }) {
  const header = findHeader(text, countKnown);
  const { data, errors, meta } = parse(text, header.separator, header.index + maxRows + 3);
  const headers = data[header.index].map((cell) => cell.trim());

  const rows = [];
  const passedOver = [];
  let at = 1;
  data.forEach((cells, index) => {
    // After a broken quotation nobody can tell where the following rows begin.
    if (index === errors[0]?.row)
      throw new OperatorError(`Line ${at} has a stray quotation mark. Inside a quoted cell, write "" for ".`);
    if (index !== header.index && cells.some(isFilled)) {
      if (index < header.index) passedOver.push({ at, why: 'above the header' });
      else if (headers.every((name, column) => name === (cells[column]?.trim() ?? '')))
        passedOver.push({ at, why: 'repeating the header' });
      else rows.push({ at, cells, fault: shapeFault(cells, headers) });
    }
    at = cells.reduce(addBreaks, at + 1);
  });
  return {
    unit: 'line',
    headers,
    rows,
    passedOver,
    cutShort: meta.truncated,
    decimalComma: header.separator !== ',',
  };
}
