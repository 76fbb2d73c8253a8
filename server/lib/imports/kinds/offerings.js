import { isDeepStrictEqual } from 'node:util';
import { EVERY_DAY, PRICE_UNITS, TASTING_TYPES } from '#core/catalog/vocabulary.js';
import { byId } from '#core/collections.js';
import { offeringEdit, offeringFault, slotTemplate, usualPriceUnit } from '#core/schemas/catalog.js';
import { id } from '#core/schemas/common.js';
import { OFFERINGS, PROVIDERS, readRecords } from '../../catalog/records.js';
import { saveOfferings } from '../../catalog/write.js';
import { tidyCapitals } from '../capitals.js';
import { asWritten, choice, count, dates, days, dollars, oneLine, time, times, yesOrNo } from '../cells.js';
import { idFrom, nameKey, providerFinder } from '../names.js';
import { refuse } from '../refusal.js';
import { counted, listed } from '../summary.js';

const rules = { ...offeringEdit.shape, ...slotTemplate.shape };

const readUnit = choice(PRICE_UNITS, { guest: 'person', pp: 'person', group: 'party' });
const labelOf = (providerId, title) => `${providerId}\n${nameKey(title)}`;

// A file with no days column leaves an offering on the days that it already has.
function daysOf(offering) {
  const open = EVERY_DAY.filter((day) =>
    offering?.slotTemplates.some((template) => template.days.includes(day)),
  );
  return open.length ? open : EVERY_DAY;
}

async function prepare(tx) {
  const offerings = await readRecords(tx, OFFERINGS);
  const stored = byId(offerings);
  const idByLabel = new Map(
    offerings.map((offering) => [labelOf(offering.providerId, offering.title), offering.id]),
  );
  const findProvider = providerFinder(await readRecords(tx, PROVIDERS), {
    field: 'provider',
    noun: 'provider',
  });

  function toRecord({
    id: givenId,
    provider: providerCell,
    days: openDays,
    times: starts,
    capacity,
    priceUnit,
    ...fields
  }) {
    const provider = findProvider(providerCell);
    const label = labelOf(provider.id, fields.title);
    const recordId = givenId ?? idByLabel.get(label) ?? idFrom('offering', label);
    const before = stored.get(recordId);
    if (before && before.providerId !== provider.id)
      refuse('belongs to an offering of another provider', 'id');

    const slotTemplates = [{ days: openDays ?? daysOf(before), times: starts, capacity }];
    const record = {
      ...(before ?? OFFERINGS.defaults),
      ...fields,
      id: recordId,
      providerId: provider.id,
      priceUnit: priceUnit ?? before?.priceUnit ?? usualPriceUnit(provider),
      slotTemplates,
    };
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
    id: { aliases: ['offering id'], read: asWritten, rule: id },
    provider: {
      required: true,
      aliases: ['provider id', 'provider name', 'winery', 'winery id', 'winery name'],
      read: oneLine,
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
      read: count,
      rule: rules.durationMin,
    },
    checkOut: { aliases: ['check out time'], read: time, rule: rules.checkOut },
    private: { aliases: ['is private'], read: yesOrNo, rule: rules.private },
    closedDates: { aliases: ['closed on'], read: dates, rule: rules.closedDates },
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
    capacity: { required: true, aliases: ['seats'], read: count, rule: rules.capacity },
  },
  prepare,
  merge,
  save,
};
