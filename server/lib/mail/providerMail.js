// What a provider is told of a booking: enough to receive the party, and nothing else about the traveler.
import { factLines, paragraphs, subjectOf, timeFacts } from './wording.js';

const NEWS = {
  confirmed: ['New booking', 'is confirmed'],
  cancelled: ['Booking canceled', 'is canceled'],
};

/** `traveller` is undefined once their account is deleted. */
export function providerMail({ kind, booking, traveller }) {
  const [news, outcome] = NEWS[kind];
  return {
    subject: subjectOf(news, booking),
    text: paragraphs(
      `This booking for ${booking.title} at ${booking.providerName} ${outcome}.`,
      factLines({
        Reference: booking.reference,
        Name: traveller ? (traveller.displayName ?? 'Not given') : 'No longer on record',
        Party: booking.partySize,
        ...timeFacts(booking),
        Note: booking.notes,
      }),
    ),
  };
}
