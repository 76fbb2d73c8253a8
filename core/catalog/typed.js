// Prices, times and web addresses as people type them, in a console field or a spreadsheet cell.
const PLAIN = /^(\d+)(?:[.,](\d\d?))?$/;
const COMMA_THOUSANDS = /^(\d{1,3}(?:,\d{3})+)(?:\.(\d\d?))?$/;
const DOT_THOUSANDS = /^(\d{1,3}(?:\.\d{3})+),(\d\d?)$/;
const TIME = /^(\d\d?)(?:[:.h ]?(\d\d)(?::00)?)?\s*(?:([ap])\.?m?\.?)?$/i;

// Nothing starts at 2:30 in the night, so "2:30" has more likely lost its "pm".
const EARLIEST_BARE_HOUR = 5;
// Up to here, an hour is as likely to be a dinner as a dawn flight.
const MAX_EVENING_HOUR = 8;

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

export const withScheme = (address) => (/^[a-z]+:/i.test(address) ? address : `https://${address}`);

function partsOf(typed) {
  const [, hours, minutes = '00', half] = TIME.exec(typed.trim()) ?? [];
  return { hours, minutes, half: half?.toLowerCase() };
}

/** HH:mm, or undefined. `chosenHalf`, 'am' or 'pm', settles an hour from 1 to 12 that is typed with neither. */
export function parseTime(typed, chosenHalf) {
  const { hours, minutes, half: typedHalf } = partsOf(typed);
  if (!hours || minutes > 59) return undefined;
  const fitsHalfDay = hours >= 1 && hours <= 12;
  const half = typedHalf ?? (fitsHalfDay && chosenHalf?.[0]);
  if (half ? !fitsHalfDay : hours > 23 || (!chosenHalf && hours.length === 1 && hours < EARLIEST_BARE_HOUR))
    return undefined;
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/**
 * A list of times, or undefined if one cannot be read or may have lost its "pm": "5:30" in "2:30 pm, 5:30",
 * in "5:30, 7 pm" and in "11:00, 5:30". A leading zero always means the morning.
 */
export function parseTimes(text) {
  const entries = text.split(/[;|,\n]/).filter((entry) => entry.trim());
  const times = entries.map((entry) => parseTime(entry));
  const parts = entries.map(partsOf);
  const isUnclear = ({ hours, half }, at) => {
    if (half || hours.startsWith('0') || hours >= 12) return false;
    if (parts.slice(0, at).some((earlier) => earlier.half === 'p')) return true;
    const evening = hours <= MAX_EVENING_HOUR;
    return evening && (parts.some((other) => other.half) || times[at] < times[at - 1]);
  };
  return times.includes(undefined) || parts.some(isUnclear) ? undefined : times;
}
