// Prices and times as people type them, in a console field or a spreadsheet cell.
const PLAIN = /^(\d+)(?:[.,](\d\d?))?$/;
const COMMA_THOUSANDS = /^(\d{1,3}(?:,\d{3})+)(?:\.(\d\d?))?$/;
const DOT_THOUSANDS = /^(\d{1,3}(?:\.\d{3})+),(\d\d?)$/;
const TIME = /^(\d\d?)(?:[:.h]?(\d\d)(?::00)?)?\s*(?:([ap])\.?m?\.?)?$/i;

// Nothing starts at 2:30 in the night, so "2:30" has more likely lost its "pm".
const EARLIEST_BARE_HOUR = 5;

/** Cents, or undefined. Where commas may be decimal marks, "1,250" is unclear and so is not read. */
export function parseDollars(typed, { decimalComma = false } = {}) {
  if (/^(free|complimentary)$/i.test(typed.trim())) return 0;
  const amount = typed
    .replace(/^\s*(US\$|\$|USD)|(\$|USD)\s*$/gi, '')
    .trim()
    .replace(/\s(?=\d{3}\b)/g, '');
  if (decimalComma && /^\d+,\d{3}$/.test(amount)) return undefined;
  const [, dollars, cents = ''] =
    PLAIN.exec(amount) ?? COMMA_THOUSANDS.exec(amount) ?? DOT_THOUSANDS.exec(amount) ?? [];
  return dollars && Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** HH:mm, or undefined. */
export function parseTime(typed) {
  const [, hours, minutes = '00', half] = TIME.exec(typed.trim()) ?? [];
  if (!hours || minutes > 59) return undefined;
  if (half ? hours < 1 || hours > 12 : hours > 23 || (hours.length === 1 && hours < EARLIEST_BARE_HOUR))
    return undefined;
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
