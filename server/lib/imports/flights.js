// A balloon flight's details, which an offerings file may give in part or not at all.
import { offeringEdit } from '#core/schemas/catalog.js';
import { asWritten, minutes, oneLine } from './cells.js';
import { quoted, refuse } from './refusal.js';
import { counted, listed } from './summary.js';

const rules = offeringEdit.shape.balloon.unwrap().unwrap().shape;

// These send the traveler to the operator, and so state no limit or rule that may not be that operator's.
const GENERAL = {
  meetMinutesBefore: 30,
  weightGuidance: 'Give each passenger’s true weight. Ask the operator about weight limits before you book.',
  clothingGuidance: 'Wear layers and flat, closed shoes, unless the operator tells you otherwise.',
  safetySheet: [
    'This is general advice. The operator gives its own safety briefing before the flight.',
    'Tell the operator beforehand if a passenger is pregnant, is a child, has had recent surgery, or cannot stand for an hour.',
    'Follow the pilot and crew at all times, and stay in the basket until you are told to leave it.',
    'Flights depend on the weather. Confirm the meeting place and time with the operator the day before.',
  ].join('\n\n'),
};

export const flightColumns = {
  launchSite: { aliases: ['meeting point', 'meeting place'], read: oneLine, rule: rules.launchSite },
  meetMinutesBefore: { aliases: ['meet minutes'], read: minutes, rule: rules.meetMinutesBefore },
  weightGuidance: { read: asWritten, rule: rules.weightGuidance },
  clothingGuidance: { read: asWritten, rule: rules.clothingGuidance },
  safetySheet: { read: asWritten, rule: rules.safetySheet },
};

const placeOf = ({ name, addressLine, town }) =>
  rules.launchSite.safeParse([name, addressLine, town].filter(Boolean).join(', ')).data ?? name;

/** An offering's `balloon`. An empty cell never takes away a detail that is stored. */
export function flightOf(values, provider, stored) {
  const given = Object.entries(values).filter(([name, value]) => name in flightColumns && value !== null);
  if (provider.type === 'balloon')
    return { ...(stored ?? { launchSite: placeOf(provider), ...GENERAL }), ...Object.fromEntries(given) };
  return given.length ? refuse('is only for balloon flights', given[0][0]) : null;
}

export function flightNotes(offerings) {
  const generalIn = ({ balloon }) =>
    Object.keys(GENERAL).filter((name) => name !== 'meetMinutesBefore' && balloon?.[name] === GENERAL[name]);
  const flights = offerings.filter((offering) => generalIn(offering).length);
  if (!flights.length) return [];
  const columns = [...new Set(flights.flatMap(generalIn))].join(', ');
  return [
    `${counted(flights.length, 'flight')} with general wording for ${columns}: ${listed(flights.map(({ title }) => quoted(title)))}. Give the operator's own, and check the meeting place and time.`,
  ];
}
