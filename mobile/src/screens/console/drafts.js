// Each record as its form holds it (`toDraft`), and back (`fromDraft`). Typed values stay text until they are checked.
import { DateTime } from 'luxon';
import { checkOutOf, isStay, USUAL_CHECK_IN } from '#core/booking/terms.js';
import { withoutEstimates } from '#core/catalog/catalog.js';
import { parseDollars, parseTime, parseTimes, withScheme } from '#core/catalog/typed.js';
import { EVERY_DAY } from '#core/catalog/vocabulary.js';
import { defaultsOf, offeringEdit, providerEdit, typeOf, wineEdit } from '#core/schemas/catalog.js';

// A provider's text fields that are null when they are left empty.
const NULLABLE_TEXT = Object.entries(defaultsOf(providerEdit))
  .filter(([name, value]) => value === null && typeOf(providerEdit.shape[name]) === 'string')
  .map(([name]) => name);

const asText = (value) => String(value ?? '');
const orNull = (text) => text.trim() || null;
const asNumber = (text) => (text.trim() ? Number(text) : NaN);
const fieldsOf = (schema, record) =>
  Object.fromEntries(
    Object.entries(defaultsOf(schema)).map(([name, value]) => [name, record[name] ?? value]),
  );

/** HH:mm times in the form that is read back unchanged, such as "10:00 AM, 2:30 PM". */
export const timesAsText = (times) =>
  times.map((time) => DateTime.fromISO(time, { zone: 'utc', locale: 'en-US' }).toFormat('h:mm a')).join(', ');

const mapNullableText = (fields, convert) => ({
  ...fields,
  ...Object.fromEntries(NULLABLE_TEXT.map((name) => [name, convert(fields[name])])),
});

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
    const { lat, lng, ...fields } = fieldsOf(providerEdit, record);
    const pin = lat === null ? null : { lat, lng, confirmed: true };
    return { ...mapNullableText(fields, asText), pin };
  },
  // A pin that is not yet confirmed gives no number, which stops the save.
  fromDraft: ({ pin, ...fields }) => ({
    ...mapNullableText(fields, orNull),
    website: orNull(fields.website) && withScheme(fields.website.trim()),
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
      checkOut: timesAsText([
        checkOutOf({ ...fields, durationMin }, slotTemplates[0]?.times[0] ?? USUAL_CHECK_IN),
      ]),
      slotTemplates: record.id
        ? slotTemplates.map(({ days, times, capacity }) => ({
            days,
            times: timesAsText(times),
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
    // A stay's form has no length, so one that was mistyped earlier must not stop the save.
    durationMin: isStay(fields)
      ? offeringEdit.shape.durationMin.safeParse(asNumber(durationMin)).data
      : asNumber(durationMin),
    checkOut: isStay(fields) ? (parseTime(fields.checkOut) ?? '') : null,
    cancelHours: asNumber(cancelHours),
    slotTemplates: slotTemplates.map(({ days, times, capacity }) => ({
      days,
      times: readTimes(times),
      capacity: asNumber(capacity),
    })),
    balloon: balloon && { ...balloon, meetMinutesBefore: asNumber(balloon.meetMinutesBefore) },
  }),
};

// One unreadable time makes the whole list invalid, so that the error lands on the field and not on an entry.
export const readTimes = (text) => parseTimes(text)?.sort() ?? [];

export const DRAFTS = { providers, wines, offerings };
