// A day that the search found, in the shape that the API gives it.
import { cancelDeadlineOf, totalOf } from '../booking/terms.js';
import { sum } from '../collections.js';
import { accessOf, minutesFrom, SPARE_MINUTES } from '../valley/driving.js';
import { MINUTE, toIso } from '../valley/time.js';

const instantOf = (minute) => toIso(minute * MINUTE);

const NOTHING_TO_BOOK = {
  providerId: null,
  offeringId: null,
  slotId: null,
  itemId: null,
  title: null,
  place: null,
  lat: null,
  lng: null,
  amount: 0,
  isRequest: false,
  cancelDeadline: null,
  score: null,
  band: null,
  tasters: [],
};

const tasterOf = ({ id, name, score, band, pours }) => ({
  id,
  name: name ?? null,
  score,
  band,
  wineIds: pours.map(({ wine }) => wine.id),
});

function slotFields({ catalog, matches }, { partySize }, { kind, slot, offering }) {
  const { id, name, lat, lng } = catalog.providerById.get(offering.providerId);
  const match = kind === 'tasting' ? matches.forTasting(offering) : null;
  return {
    providerId: id,
    offeringId: offering.id,
    slotId: slot.id,
    title: offering.title,
    place: name,
    lat,
    lng,
    amount: totalOf(offering, { partySize }),
    isRequest: !offering.instantBook,
    cancelDeadline: cancelDeadlineOf(offering, slot.start),
    ...(match && { score: match.score, band: match.band, tasters: match.tasters.map(tasterOf) }),
  };
}

const itemFields = ({ id, providerId, title, place, lat, lng }) => ({
  itemId: id,
  providerId,
  title,
  place,
  lat,
  lng,
});

/** `timeline` is the whole day, and `stops` the part of it that is still to be booked. */
export function describeDay(facts, wishes, { points }) {
  const timeline = points.map(({ stop, start, drive }) => ({
    kind: stop.kind,
    start: instantOf(start),
    end: instantOf(start + stop.minutes),
    driveMinutes: drive,
    ...NOTHING_TO_BOOK,
    ...(stop.slot && slotFields(facts, wishes, stop)),
    ...(stop.item && itemFields(stop.item)),
  }));
  const firstDrive = points.find(({ stop }) => stop.access);
  return {
    stops: timeline.filter(({ slotId }) => slotId),
    timeline,
    leaveAt: firstDrive ? instantOf(firstDrive.start - firstDrive.drive - SPARE_MINUTES) : null,
    driveMinutes: sum(timeline.map(({ driveMinutes }) => driveMinutes)),
    returnMinutes: minutesFrom(points.at(-1).access, accessOf(wishes.start)),
    amount: sum(timeline.map(({ amount }) => amount)),
  };
}
