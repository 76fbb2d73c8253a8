// A valley with enough choice for a day to be planned, changed and disturbed.
import { aPayer } from '../../server/test/support/bookings.js';
import { anOffering, aWine, aWinery } from '../../server/test/support/factories.js';
import { button } from './button.js';
import { expect, openAs, screenOf } from './fixtures.js';

export const TOMORROW = '2027-06-12';
export const NAMES = ['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir', 'Ginkgo', 'Hazel', 'Ironwood'];

const near = (step) => ({ lat: 38.404 + step * 0.004, lng: -122.363 - step * 0.004 });
const service = (id, type, name) => aWinery({ id, type, name, ...near(1), tastingTypes: [] });

export const DAY_VALLEY = {
  providers: [
    ...NAMES.map((name, step) => aWinery({ id: name, name, ...near(step) })),
    service('cafe', 'dining', 'Fig Cafe'),
    service('cars', 'transport', 'Valley Cars'),
    { ...service('inn', 'lodging', 'Millrace Inn'), ...near(3) },
  ],
  wines: NAMES.flatMap((wineryId) => [
    aWine({ wineryId }),
    aWine({ wineryId, name: 'Estate White', varietal: 'Sauvignon Blanc', style: 'white' }),
  ]),
  offerings: [
    ...NAMES.map((name) =>
      anOffering({ id: name, providerId: name, capacity: 2, times: ['10:30', '13:30', '15:00'] }),
    ),
    ...[
      { id: 'lunch', providerId: 'cafe', title: 'Terrace Lunch', price: 3000, times: ['12:00'] },
      {
        id: 'driver',
        providerId: 'cars',
        priceUnit: 'party',
        price: 40000,
        durationMin: 540,
        times: ['09:00'],
      },
      { id: 'room', providerId: 'inn', title: 'Garden Room', priceUnit: 'night', times: ['15:00'] },
    ].map((fields) => anOffering({ title: 'Driver for the Day', tastingType: null, ...fields })),
  ],
};

export const stopCard = (page, name) =>
  screenOf(page).getByRole('group', { name: 'The day in order' }).getByRole('group', { name, exact: true });

/** The places of the day in view, in order. */
export const placesOf = (page) =>
  screenOf(page)
    .getByRole('group', { name: 'The day in order' })
    .getByRole('group')
    .evaluateAll((cards) => cards.map((card) => card.ariaLabel));

/** Opens the planner, and gives the places of its first idea: a tasting, lunch, and two more tastings. */
export async function openDay(page, account) {
  await (account ? openAs(page, account, '/day') : page.goto('/day'));
  await expect(stopCard(page, 'Fig Cafe')).toBeVisible();
  return placesOf(page);
}

/** A new traveler with a card, at the confirmation of a $360 day. */
export async function reviewDay(page, server, account) {
  const me = account ?? (await aPayer(server));
  const places = await openDay(page, me);
  await button(page, 'Book the day').click();
  await expect(button(page, 'Pay $360')).toBeVisible();
  return { me, places };
}

export const bookedPlaces = async (account) =>
  (await account.get('/bookings')).body.bookings.map(({ providerName }) => providerName);
