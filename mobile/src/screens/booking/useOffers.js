// A winery's offers, for the choice that a route's params carry, and the ways on from them.
import { useNavigation } from '@react-navigation/native';
import { bookParams, mapParams, offerParams, readOffer } from '#core/explore/carry.js';
import { offersAt } from '#core/explore/offer.js';
import { firstDayOf } from '#core/trip/planning.js';
import { useComingOpenings } from '../../data/availability';
import { useItinerary } from '../../data/trip';
import { serverNow } from '../../lib/clock';
import { useToday } from '../../lib/useToday';
import { useVisit } from '../../stores/visit';
import { useFilterFacts } from '../explore/useFilterFacts';

/**
 * `offers` has one for each tasting, the one to book first. What `params` leave open comes from the last search and
 * then from the trip. Without `asks`, the server is not asked for times.
 */
export function useOffers(catalog, winery, params, asks = true) {
  const navigation = useNavigation();
  const today = useToday();
  const visit = useVisit();
  const known = useFilterFacts(catalog);
  const tripDay = firstDayOf(useItinerary().data ?? [], serverNow());
  const carried = readOffer(params, today);
  const wanted = {
    ...carried,
    date: [carried.date, visit.date, tripDay].find((day) => day >= today),
    partySize: carried.partySize ?? visit.partySize ?? known.usualParty,
  };
  const hasTastings = catalog.offeringsOf(winery.id).length > 0;
  const { openings, ...query } = useComingOpenings(winery.id, wanted.date, asks && hasTastings);
  const facts = { ...known, openings };
  const offers = offersAt(winery, wanted, facts);

  return {
    ...query,
    offers,
    wantedDay: wanted.date,
    offerOf: ({ id }) => offers.find(({ offering }) => offering.id === id),
    book: (offer) => navigation.push('Book', bookParams(offer)),
    openTasting: (offer) => navigation.push('Offering', { id: offer.offering.id, ...offerParams(offer) }),
    showOnMap: () =>
      navigation.popTo('Tabs', {
        screen: 'Explore',
        params: mapParams(winery, { carried, offer: offers[0], search: visit, today }, facts),
      }),
  };
}
