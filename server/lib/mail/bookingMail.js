// The words of the mail about a booking that was confirmed, declined or cancelled by staff.
import { isFlight, meetingTime } from '#core/trip/balloon.js';
import { inValley } from '#core/valley/time.js';

const DOLLARS = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

const money = (cents) => DOLLARS.format(cents / 100);
const moment = (instant) => inValley(instant).toFormat("ccc, LLL d 'at' h:mm a 'PT'", { locale: 'en-US' });

const WHY_DECLINED = {
  concierge: 'Your request could not be met.',
  expired: 'Your request was not answered in time.',
  payment_refused: 'Your card was refused, so your request was declined.',
  authentication_required: 'Your bank wanted to verify your card, so your request was declined.',
};

const NOTHING_CHARGED = 'Nothing was charged.';

const NEWS = {
  confirmed: ({ amount }) => [
    'Confirmed',
    `Your request is confirmed.${amount ? ` Your card was charged ${money(amount)}.` : ''}`,
  ],
  declined: ({ declineReason }) => ['Declined', `${WHY_DECLINED[declineReason]} ${NOTHING_CHARGED}`],
  cancelled: ({ amount }) => [
    'Cancelled',
    `We had to cancel your booking.${amount ? ' Whatever you paid for it goes back to your card.' : ''}`,
  ],
};

export function bookingMail(booking, publicUrl) {
  const { id, title, providerName, partySize, staffNote } = booking;
  const [verdict, news] = NEWS[booking.status](booking);
  // Whoever came at lift-off would miss the flight.
  const when = isFlight(booking)
    ? `meeting ${moment(meetingTime(booking))}`
    : moment(Date.parse(booking.start));
  const paragraphs = [
    news,
    staffNote && `From the concierge: ${staffNote}`,
    `${title} at ${providerName}, ${when}, for a party of ${partySize}.`,
    `${publicUrl}/bookings/${id}`,
  ];
  return {
    subject: `${verdict}: ${title}, ${when}`,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
  };
}
