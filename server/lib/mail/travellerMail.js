// What a traveler is told of a booking and its money.
import { isCancelled, isConfirmed } from '#core/booking/states.js';
import { calendarFile, calendarMethod, eventsOf } from '#core/trip/calendar.js';
import { itemOfBooking } from '#core/trip/itinerary.js';
import { factLines, moment, money, paragraphs, STAY_WORDS, subjectOf, timeFacts } from './wording.js';

const LIST = new Intl.ListFormat('en-US');

const NOTHING_CHARGED = 'Nothing was charged.';

const WHY_DECLINED = {
  concierge: 'Your request could not be met.',
  expired: 'Your request was not answered in time.',
  payment_refused: 'Your card was refused, so your request was declined.',
  authentication_required: 'Your bank wanted to verify your card, so your request was declined.',
};

const DETAIL_NAMES = {
  providerType: 'the kind of place',
  providerName: 'the name of the place',
  addressLine: 'the address',
  town: 'the address',
  lat: 'the spot on the map',
  lng: 'the spot on the map',
  phone: 'the phone number',
  wineIds: 'the wines',
  launchSite: 'the launch site',
  meetMinutesBefore: 'the meeting time',
  weightGuidance: 'the advice on weight',
  clothingGuidance: 'the advice on clothing',
  safetySheet: 'the safety sheet',
};

function termsOf({ amount, cancelDeadline }, now) {
  if (amount === 0) return 'If your plans change, please cancel so that someone else can have your place.';
  return now <= Date.parse(cancelDeadline)
    ? `Cancel by ${moment(cancelDeadline)} for a full refund. After that, it is non-refundable.`
    : `This booking is non-refundable: its cancellation deadline was ${moment(cancelDeadline)}.`;
}

function moneyOnCancel({ amount, paymentId, refundAmount, cancelledBy }, isPaying) {
  const paid = `the ${money(amount)} that you paid`;
  if (!paymentId) {
    return isPaying
      ? `A payment of ${money(amount)} was under way. If it goes through, we will refund it in full.`
      : NOTHING_CHARGED;
  }
  if (refundAmount === amount) return `All of ${paid} goes back to your card.`;
  if (refundAmount > 0)
    return `Of ${paid}, ${money(refundAmount)} goes back to your card, for what you had not used.`;
  const why = cancelledBy === 'user' ? 'The cancellation deadline had passed' : 'It had already been used';
  return `${why}, so ${paid} is not refunded.`;
}

// `news` begins the subject. A booking that `isOn` gets its address, phone and wines.
const NEWS = {
  confirmed: ({ booking, now }) => ({
    news: 'Confirmed',
    opening: `Your booking is confirmed. ${booking.amount ? `Your card was charged ${money(booking.amount)}.` : 'It is free.'}`,
    terms: termsOf(booking, now),
    isOn: true,
    hasCalendar: true,
  }),
  changed: ({ booking, facts }) => ({
    news: 'Changed',
    opening: `We have updated ${LIST.format(new Set(facts.changed.map((detail) => DETAIL_NAMES[detail])))} for your ${isConfirmed(booking) ? 'booking' : 'request'}. Its price and cancellation terms are the same.`,
    isOn: true,
    hasCalendar: isConfirmed(booking),
  }),
  declined: ({ booking }) => ({
    news: 'Declined',
    opening: `${WHY_DECLINED[booking.declineReason]} ${NOTHING_CHARGED}`,
    staffNote: booking.staffNote,
  }),
  cancelled: ({ booking, facts, isPaying }) => ({
    news: 'Canceled',
    opening: `${booking.cancelledBy === 'staff' ? 'We had to cancel' : 'You canceled'} your ${facts.wasRequest ? 'request' : 'booking'}. ${moneyOnCancel(booking, isPaying)}`,
    staffNote: booking.staffNote,
    hasCalendar: facts.wasConfirmed,
  }),
  refunded: ({ booking }) => ({
    news: 'Refunded',
    opening: `We have refunded ${money(booking.refundedAmount)} to your card. Your bank may take several days to show it.`,
  }),
  refundReturned: ({ booking }) => ({
    news: 'Refund delayed',
    opening: `Your bank sent back our refund of ${money(booking.refundAmount)}. We still owe it to you, and will write when it has been paid.`,
  }),
};

// A passenger who went to the operator's office would miss the flight.
const placeOf = ({ balloon, addressLine, town }) =>
  balloon?.launchSite ?? [addressLine, town].filter(Boolean).join(', ');

// One file for each event, since a cancellation may name only one (RFC 5546, 3.2.5).
function calendarAttachments({ booking, now, sender }, link) {
  const shared = {
    location: placeOf(booking),
    description: paragraphs(
      factLines({
        Reference: booking.reference,
        Party: booking.partySize,
        ...timeFacts(booking),
        Phone: booking.phone,
      }),
      link,
    ).trim(),
    sequence: booking.detailsRevision + Number(isCancelled(booking)),
  };
  return eventsOf(itemOfBooking(booking), STAY_WORDS).map((event) => ({
    filename: `${event.uid.replace(booking.id, booking.reference)}.ics`,
    contentType: `text/calendar; charset=utf-8; method=${calendarMethod(isCancelled(booking))}`,
    content: calendarFile([{ ...event, ...shared }], {
      now,
      isCancelled: isCancelled(booking),
      organizer: sender,
    }),
  }));
}

/** `notice` is { kind, facts, booking, wines, isPaying, now, publicUrl, sender }. */
export function travellerMail(notice) {
  const { kind, booking, wines, publicUrl } = notice;
  const { news, opening, terms, staffNote, isOn, hasCalendar } = NEWS[kind](notice);
  const link = `${publicUrl}/bookings/${booking.id}`;
  const directions = {
    [booking.balloon ? 'Launch site' : 'Address']: placeOf(booking),
    Phone: booking.phone,
    Wines: wines.map(({ vintage, name }) => [vintage, name].filter(Boolean).join(' ')).join('; '),
  };
  return {
    subject: subjectOf(news, booking),
    text: paragraphs(
      opening,
      factLines({ 'From the concierge': staffNote }),
      `${booking.title} at ${booking.providerName}`,
      factLines({
        Reference: booking.reference,
        ...timeFacts(booking),
        Party: booking.partySize,
        ...(isOn && directions),
      }),
      terms,
      link,
    ),
    attachments: hasCalendar ? calendarAttachments(notice, link) : [],
  };
}
