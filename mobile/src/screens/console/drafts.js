// Each record as its form holds it (`toDraft`), and back (`fromDraft`). Typed values stay text until they are checked.
import { withoutEstimates } from '#core/catalog/catalog.js';
import { parseDollars, parseTime } from '#core/catalog/typed.js';
import { EVERY_DAY } from '#core/catalog/vocabulary.js';
import { offeringEdit, providerEdit, wineEdit } from '#core/schemas/catalog.js';

const asText = (value) => String(value ?? '');
const orNull = (text) => text.trim() || null;
const asNumber = (text) => (text.trim() ? Number(text) : NaN);
const fieldsOf = (schema, record) =>
  Object.fromEntries(
    Object.entries(schema.shape).map(([name, rule]) => [
      name,
      record[name] ?? rule.safeParse(undefined).data ?? null,
    ]),
  );

export const BLANK_TEMPLATE = { days: EVERY_DAY, times: '', capacity: '' };
export const BLANK_FLIGHT = {
  launchSite: '',
  meetMinutesBefore: '45',
  weightGuidance: '',
  clothingGuidance: '',
  safetySheet: '',
};

const providers = {
  schema: providerEdit,
  toDraft(record) {
    const { lat, lng, name, town, phone, ...fields } = fieldsOf(providerEdit, record);
    const pin = lat === null ? null : { lat, lng, confirmed: true };
    return { ...fields, name: asText(name), town: asText(town), phone: asText(phone), pin };
  },
  // A pin that is not yet confirmed gives no number, which stops the save.
  fromDraft: ({ pin, town, phone, ...fields }) => ({
    ...fields,
    town: orNull(town),
    phone: orNull(phone),
    lat: pin && (pin.confirmed ? pin.lat : NaN),
    lng: pin && pin.lng,
  }),
};

const wines = {
  schema: wineEdit,
  toDraft(record) {
    const { producer, name, varietal, vintage, ...fields } = fieldsOf(
      wineEdit,
      withoutEstimates({ estimated: [], ...record }),
    );
    return {
      ...fields,
      producer: asText(producer),
      name: asText(name),
      varietal: asText(varietal),
      vintage: asText(vintage),
    };
  },
  fromDraft: ({ vintage, ...fields }) => ({ ...fields, vintage: vintage.trim() ? Number(vintage) : null }),
};

const offerings = {
  schema: offeringEdit,
  toDraft(record) {
    const { title, price, maxParty, durationMin, cancelHours, slotTemplates, balloon, ...fields } = fieldsOf(
      offeringEdit,
      record,
    );
    return {
      ...fields,
      title: asText(title),
      price: price === null ? '' : (price / 100).toFixed(price % 100 ? 2 : 0),
      maxParty: asText(maxParty),
      durationMin: asText(durationMin),
      cancelHours: asText(cancelHours),
      slotTemplates: record.id
        ? slotTemplates.map(({ days, times, capacity }) => ({
            days,
            times: times.join(', '),
            capacity: asText(capacity),
          }))
        : [BLANK_TEMPLATE],
      balloon: balloon && { ...balloon, meetMinutesBefore: asText(balloon.meetMinutesBefore) },
    };
  },
  fromDraft: ({ price, maxParty, durationMin, cancelHours, slotTemplates, balloon, ...fields }) => ({
    ...fields,
    price: parseDollars(price) ?? NaN,
    maxParty: asNumber(maxParty),
    durationMin: asNumber(durationMin),
    cancelHours: asNumber(cancelHours),
    slotTemplates: slotTemplates.map(({ days, times, capacity }) => ({
      days,
      times: readTimes(times),
      capacity: asNumber(capacity),
    })),
    balloon: balloon && { ...balloon, meetMinutesBefore: asNumber(balloon.meetMinutesBefore) },
  }),
};

// One unreadable time spoils the whole list, so that the error lands on the field and not on an entry.
function readTimes(text) {
  const times = text
    .split(/[,;]/)
    .filter((time) => time.trim())
    .map(parseTime);
  return times.includes(undefined) ? [] : times.sort();
}

export const DRAFTS = { providers, wines, offerings };
