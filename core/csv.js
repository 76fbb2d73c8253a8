import Papa from 'papaparse';

// Papa's own pattern misses a formula that has a line break in it. Text that only looks escaped is escaped
// too, so that a reader can always take the first apostrophe off a cell that matches this.
const FORMULA = /^'*\s*[=+\-@＝＋－＠]/;

/** CSV of these columns of each row. Text that a spreadsheet would run as a formula gets an apostrophe in front. */
export const toCsv = (columns, rows) =>
  Papa.unparse([columns, ...rows.map((row) => columns.map((column) => row[column]))], {
    escapeFormulae: FORMULA,
    newline: '\n',
  });

/** A cell that `toCsv` wrote, as it was before. */
export const unescapeCell = (cell) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);
