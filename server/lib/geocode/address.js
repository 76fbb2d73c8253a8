// Reads an address as people write it, so that every spelling of one street gives the same key.
import { fold } from '#core/text.js';

const STREET_KINDS = {
  st: ['street'],
  rd: ['road'],
  ln: ['lane'],
  ave: ['avenue', 'av'],
  dr: ['drive'],
  hwy: ['highway', 'hiway'],
  trl: ['trail', 'tr'],
  blvd: ['boulevard'],
  ct: ['court'],
  cir: ['circle'],
  pl: ['place'],
  way: ['wy'],
};
const NAME_WORDS = {
  st: ['saint'],
  mt: ['mount', 'mountain', 'mtn'],
  cyn: ['canyon'],
  'cross rd': ['crossroad', 'crossroads'],
  '1st': ['first'],
  '2nd': ['second'],
  '3rd': ['third'],
  '4th': ['fourth'],
  n: ['north', 'no'],
  s: ['south', 'so'],
  e: ['east'],
  w: ['west'],
};
const SHORT_FORMS = new Map(
  [STREET_KINDS, NAME_WORDS]
    .flatMap(Object.entries)
    .flatMap(([short, spellings]) => spellings.map((spelling) => [spelling, short])),
);

const POSTAL_TOWNS = {
  Napa: ['94558', '94559', '94581'],
  Yountville: ['94599'],
  Oakville: ['94562'],
  Rutherford: ['94573'],
  'St. Helena': ['94574'],
  Calistoga: ['94515'],
  Angwin: ['94508'],
  'Deer Park': ['94576'],
  'Pope Valley': ['94567'],
  'American Canyon': ['94503'],
};

const shorten = (text) => fold(text).replace(/\S+/g, (word) => SHORT_FORMS.get(word) ?? word);

const TOWN_BY_KEY = new Map(
  Object.entries(POSTAL_TOWNS).flatMap(([town, zips]) => [shorten(town), ...zips].map((key) => [key, town])),
);

const KIND = `(?:${Object.keys(STREET_KINDS).join('|')})`;
const TOWN = `(${Object.keys(POSTAL_TOWNS).map(shorten).join('|')})`;
const ONLY_A_KIND = new RegExp(`^${KIND}?$`);
const TRAILING_KIND = new RegExp(` ${KIND}$`);
const TRAILING_TOWN = new RegExp(` ${TOWN}$`);
const HOUSE_NUMBER = /^\s*(\d{1,6})(?:[a-z]|\s?[-/]\s?\w+| 1\/2)?[\s,]+/i;
const UNIT = /(?:#+|\b(?:suite|ste|unit|apt|bldg|building)\b\.?\s*#*)\s*[\w-]+/gi;
const STATE_AND_ZIP =
  /[\s,]*(?:\b(?:ca|calif|california)\b\.?)?[\s,]*(?:\b(\d{5})(?:-\d{4})?)?[\s,]*(?:\b(?:usa?|united states))?$/i;
const NUMBERED_ROUTE = /^(?:state |ca |california )?(?:hwy |route |rte |sr )?(?=\d+(?: [nsew])?$)/;

/** A town's usual name if it is in the county, otherwise its folded name; '' for none. */
export const townKey = (town) => TOWN_BY_KEY.get(shorten(town ?? '')) ?? shorten(town ?? '');

/** "N. Saint Helena Highway" and "St Helena Hwy North" are both { street: 'st helena hwy', side: 'n' }. */
export function parseStreet(text) {
  const whole = shorten(text).replace(NUMBERED_ROUTE, 'hwy ');
  const [, before, street, after] = /^(?:([nsew]) )?(.*?)(?: ([nsew]))?$/.exec(whole);
  // In "West Lane" the direction is the name.
  return ONLY_A_KIND.test(street) ? { street: whole, side: '' } : { street, side: before ?? after ?? '' };
}

/** A street's key without its "road" or "lane", which people leave off. */
export const withoutKind = (street) => street.replace(TRAILING_KIND, '');

/** Gives { number, street, side, town }, or null for text with no house number or no street. */
export function parseAddress(text) {
  const tidy = text.replace(UNIT, ' ').replace(/\s+/g, ' ').trim();
  // A place's name may come first: "The Old Mill, 3369 St. Helena Hwy".
  const fromNumber = tidy.replace(/^[^\d,][^,]*, ?(?=\d)/, '');
  const [opening, number] = HOUSE_NUMBER.exec(fromNumber) ?? [];
  if (!number) return null;

  const rest = fromNumber.slice(opening.length);
  const { index, 1: zip } = STATE_AND_ZIP.exec(rest);
  const [line = '', namedTown] = rest.slice(0, index).split(',').map(shorten).filter(Boolean);
  const trailingTown = namedTown ? undefined : TRAILING_TOWN.exec(line)?.[1];
  const { street, side } = parseStreet(trailingTown ? line.replace(TRAILING_TOWN, '') : line);
  return street
    ? { number: Number(number), street, side, town: townKey(namedTown ?? trailingTown ?? zip) }
    : null;
}
