import { useTranslation } from 'react-i18next';
import { lineUpOf, visitOfBooking, visitToday } from '#core/trip/table.js';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { useNow } from '../../lib/clock';
import { joinFacts } from '../../lib/format';
import { useBookings } from '../../data/trip';
import { CatalogRecord } from '../wine/CatalogRecord';
import { RateVisitPage } from './RateVisitPage';

/** Takes an offering's id. With `?bookingId=`, the wines are those that were booked, whatever became of the offering. */
export function RateTastingScreen({ route }) {
  const { t } = useTranslation('ratings');
  const title = t('titles.rateTasting');
  const { id, bookingId } = route.params;
  const now = useNow();
  const bookings = useBookings();
  const booking = bookings.data?.find((candidate) => candidate.id === bookingId);
  if (bookingId && !booking) return <MissingRecord title={title} query={bookings} />;
  return (
    <CatalogRecord title={title} find={(catalog) => booking ?? catalog.offeringById.get(id)}>
      {(tasting, catalog) => {
        const visit = booking
          ? visitOfBooking(booking)
          : visitToday(catalog.providerById.get(tasting.providerId), now);
        const subtitle = joinFacts(tasting.title, visit.wineryName);
        return <RateVisitPage {...{ title, subtitle, visit, booking }} lineUp={lineUpOf(catalog, tasting)} />;
      }}
    </CatalogRecord>
  );
}
