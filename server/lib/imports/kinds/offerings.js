import { isDeepStrictEqual } from 'node:util';
import { EVERY_DAY, PRICE_UNITS, TASTING_TYPES } from '#core/catalog/vocabulary.js';
import { byId } from '#core/collections.js';
import { offeringEdit, offeringFault, slotTemplate, usualPriceUnit } from '#core/schemas/catalog.js';
import { id } from '#core/schemas/common.js';
import { OFFERINGS, PROVIDERS, readRecords, WINES } from '../../catalog/records.js';
import { saveOfferings } from '../../catalog/write.js';
import { bookingNotes } from '../bookingNotes.js';
import { tidyCapitals } from '../capitals.js';
import {
  asWritten,
  choice,
  count,
  dates,
  days,
  dollars,
  identifier,
  idOrName,
  minutes,
  names,
  time,
  times,
  yesOrNo,
} from '../cells.js';
import { flightColumns, flightNotes, flightOf } from '../flights.js';
import { idFrom, nameKey, providerFinder } from '../names.js';
import { pourFinder } from '../pours.js';
import { quoted, refuse } from '../refusal.js';
import { counted, listed } from '../summary.js';

const rules = { ...offeringEdit.shape, ...slotTemplate.shape };

const readUnit = choice(PRICE_UNITS, {
  guest: 'person',
  pp: 'person',
  group: 'party',
  table: 'party',
  vehicle: 'party',
  nightly: 'night',
});
const labelOf = (providerId, title) => `${providerId}\n${nameKey(title)}`;

// A file with no days column leaves an offering on the days that it already has.
function daysOf(offering) {
  const [first = EVERY_DAY, ...others] = offering?.slotTemplates.map((template) => template.days) ?? [];
  const isSame = (other) => isDeepStrictEqual(other.toSorted(), first.toSorted());
  return others.every(isSame)
    ? first
    : refuse('is needed, because this offering’s schedule differs from day to day', 'days');
}

async function prepare(tx, rows) {
  const offerings = await readRecords(tx, OFFERINGS);
  const stored = byId(offerings);
  const idByLabel = new Map(
    offerings.map((offering) => [labelOf(offering.providerId, offering.title), offering.id]),
  );
  const findProvider = providerFinder(await readRecords(tx, PROVIDERS), {
    field: 'provider',
    noun: 'provider',
  });
  const findPour = pourFinder(
    rows.some(({ values }) => values.wines?.length) ? await readRecords(tx, WINES) : [],
  );

  function toRecord(values) {
    const provider = findProvider(values.provider);
    const label = labelOf(provider.id, values.title);
    const recordId = values.id ?? idByLabel.get(label) ?? idFrom('offering', label);
    const before = stored.get(recordId);
    if (before && before.providerId !== provider.id)
      refuse('belongs to an offering of another provider', 'id');

    const record = {
      ...(before ?? OFFERINGS.defaults),
      ...Object.fromEntries(Object.entries(values).filter(([name]) => name in offeringEdit.shape)),
      id: recordId,
      providerId: provider.id,
      priceUnit: values.priceUnit ?? before?.priceUnit ?? usualPriceUnit(provider),
      slotTemplates: [
        { days: values.days ?? daysOf(before), times: values.times, capacity: values.capacity },
      ],
      balloon: flightOf(values, provider, before?.balloon),
    };
    if (values.wines) record.wineIds = [...new Set(values.wines.map((wine) => findPour(wine, provider)))];
    const fault = offeringFault(record, provider);
    return fault ? refuse(fault.problem, fault.field) : record;
  }
  return { stored, toRecord };
}

// Rows that differ only in days, times and capacity are one offering with several templates.
function merge(first, later) {
  const slotTemplates = [...first.slotTemplates, ...later.slotTemplates];
  const merged = { ...first, slotTemplates };
  const fits = rules.slotTemplates.safeParse(slotTemplates).success;
  return fits && isDeepStrictEqual(merged, { ...later, slotTemplates }) ? merged : undefined;
}

async function notes(offerings, stored, context) {
  const providers = byId(await readRecords(context.db, PROVIDERS));
  const hidden = offerings
    .map(({ providerId }) => providers.get(providerId))
    .filter(({ active, lat }) => !active || lat === null);
  const hiddenNames = [...new Set(hidden)].map(({ name }) => quoted(name));
  return [
    hidden.length &&
      `${counted(hidden.length, 'offering')} not on sale while the provider is archived or has no pin: ${listed(hiddenNames)}.`,
    ...flightNotes(offerings),
    ...(await bookingNotes(context, OFFERINGS, offerings)),
  ].filter(Boolean);
}

async function save(tx, offerings, now) {
  const kept = await saveOfferings(tx, offerings, { now });
  if (!kept.length) return [];
  return [
    `${counted(kept.length, 'slot')} booked past the new capacity, with every booking kept: ${listed(kept.map((slot) => slot.id))}.`,
  ];
}

export default {
  maxRows: 50_000,
  columns: {
    id: { aliases: ['offering id'], read: identifier, rule: id },
    provider: {
      required: true,
      aliases: ['provider id', 'provider name', 'winery', 'winery id', 'winery name'],
      read: idOrName,
      rule: id,
    },
    title: {
      required: true,
      aliases: ['offering', 'experience', 'name'],
      read: tidyCapitals,
      rule: rules.title,
    },
    description: { read: asWritten, rule: rules.description },
    price: { required: true, aliases: ['price usd', 'cost', 'fee'], read: dollars, rule: rules.price },
    priceUnit: {
      aliases: ['unit', 'per'],
      read: (cell) => readUnit(cell.replace(/^per /i, '')),
      rule: rules.priceUnit.unwrap(),
    },
    tastingType: { aliases: ['type'], read: choice(TASTING_TYPES), rule: rules.tastingType },
    maxParty: { aliases: ['max party size', 'max guests'], read: count, rule: rules.maxParty },
    durationMin: {
      aliases: ['duration minutes', 'duration mins', 'minutes', 'duration'],
      read: minutes,
      rule: rules.durationMin,
    },
    checkOut: { aliases: ['check out time'], read: time, rule: rules.checkOut },
    private: { aliases: ['is private'], read: yesOrNo, rule: rules.private },
    closedDates: {
      aliases: ['closed on', 'dates closed', 'blackout dates'],
      read: dates,
      rule: rules.closedDates,
    },
    instantBook: { aliases: ['instant', 'instant booking'], read: yesOrNo, rule: rules.instantBook },
    exclusive: { aliases: ['is exclusive'], read: yesOrNo, rule: rules.exclusive },
    cancelHours: { aliases: ['cancellation hours'], read: count, rule: rules.cancelHours },
    days: { aliases: ['weekdays', 'day'], read: days, rule: rules.days.default(EVERY_DAY) },
    times: {
      required: true,
      aliases: ['start times', 'start time', 'time', 'check in'],
      read: times,
      rule: rules.times,
    },
    capacity: { required: true, aliases: ['seats', 'rooms'], read: count, rule: rules.capacity },
    wines: { aliases: ['wine ids', 'wines poured', 'pours'], read: names, rule: rules.wineIds },
    ...flightColumns,
  },
  prepare,
  merge,
  notes,
  save,
};
