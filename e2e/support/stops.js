// Every screen, sheet and dialog, as the browser and jest-expo both visit them. tour.js has the data behind them.

/**
 * A stop opens `route` with `id` (a key of `furnish`'s ids, or an id) and `query`, enters what is `typed`, taps
 * the control named `first`, waits until it `shows` some words, and is checked. It is checked again after each of `taps`,
 * before which it enters what is `edited`. With `offline` there is no signal.
 */
export const TOURS = {
  guest: [
    { route: '', shows: 'Not personalized yet' },
    { route: 'explore', shows: /\d wineries/, taps: ['List', /^Filters/] },
    { route: 'explore', query: '?winery=long', shows: 'Next available' },
    { route: 'explore', query: '?at=38.6,-122.6,17', shows: /\d wineries/, taps: [/^2 wineries/] },
    { route: 'explore', shows: /\d wineries/, taps: ['Show where I am'] },
    { route: 'search', shows: 'in your glass' },
    { route: 'trip', shows: 'Your trip, day by day' },
    { route: 'sign-in', shows: 'Date of birth', taps: ['Email me a code'] },
    {
      route: 'sign-in',
      typed: { Email: 'sam@example.com', Month: '03', Day: '15', Year: '1990' },
      first: 'Email me a code',
      shows: 'Check your email',
    },
    { route: 'passkey', query: '?code_challenge=c', shows: 'Continue only if' },
    { route: 'privacy', shows: 'This is a demo' },
    { route: 'quiz', shows: 'Tap or slide to answer' },
    { route: 'palate', shows: 'No palate yet' },
    { route: 'help-me-choose', shows: 'With food', taps: ['Cheese', /Any style/, /Familiar/] },
    { route: 'day/book', shows: 'There is no day to book yet' },
    {
      route: 'day',
      shows: 'Lunch on your own',
      taps: [
        /^Swap/,
        'Leave it as it is',
        /2 guests · from/,
        'Cancel',
        'Share this day',
        'Close',
        'Book the day',
      ],
    },
    { route: 'services', shows: 'Sunrise Flight' },
    { route: '*', id: 'nowhere', shows: 'There is nothing here' },
  ],
  taster: [
    { route: '', shows: 'From your ratings', taps: ['Us', 'Me'] },
    { route: 'search', typed: { 'Search wines': 'gewurz' }, shows: 'Late Harvest' },
    { route: 'quiz', shows: 'Question 1 of 6' },
    { route: 'palate', shows: 'Grapes that fit you', taps: [/^Tannin/, 'Cancel', /^Preferred styles/] },
    { route: 'palate', shows: 'Grapes to avoid', taps: [/^You avoid/] },
    { route: 'palate/:id', id: 'white', shows: 'Start from a favorite' },
    { route: 'companions', shows: 'Maximiliana', taps: [/^Remove/] },
    { route: 'companion/:id?', id: 'companion', shows: 'Hand over the phone' },
    { route: 'wines/:id', id: 'long-2018', shows: 'Lovely at lunch', taps: [/score adds up/, 'Edit note'] },
    { route: 'wineries/:id', id: 'long', shows: 'Wines poured', taps: [/score adds up/] },
    { route: 'ratings', shows: 'stars on average', taps: ['Import and export'] },
    { route: 'wineries/:id/rate', id: 'long', shows: 'What are you having?', taps: [/Retrospective/] },
    { route: 'keep-wine', shows: 'For a wine that we do not list', taps: ['Keep this wine'] },
    {
      route: 'keep-wine',
      query: '?producer=Domaine%20Perdu&name=Vieilles%20Vignes&varietal=Gamay',
      first: 'Keep this wine',
      shows: 'Estimated from a typical Gamay',
    },
    { route: 'offerings/:id/rate', id: 'long-tasting', shows: '1 of 3 rated' },
    { route: 'import', shows: 'Bring your wine history' },
    { route: 'passkeys', shows: 'Not used yet', taps: [/^Remove the passkey/] },
    { route: 'wineries/:id', id: 'larkspur', offline: true, shows: 'Offline' },
    { route: 'wines/:id', id: 'quail-zin', offline: true, shows: 'Offline', taps: [/^4 stars/] },
    { route: 'profile', offline: true, shows: 'Offline', taps: ['Sign out'] },
  ],
  traveller: [
    { route: 'offerings/:id', id: 'long-tasting', shows: 'Four vintages' },
    { route: 'offerings/:id/book', id: 'long-tasting', shows: /2:00.PM/, taps: [/2:00.PM/, /another date/] },
    { route: 'bookings/:id/confirmation', id: 'booking', shows: 'Booking confirmed' },
    { route: 'trip', shows: 'Picnic by the river' },
    { route: 'plan', shows: 'Add a plan' },
    { route: 'plan', query: '?id=picnic', shows: 'Remove this plan', taps: ['Remove this plan'] },
    { route: 'bookings', shows: 'Sunrise Flight' },
    { route: 'bookings/:id', id: 'booking', shows: 'Retrospective', taps: ['Cancel booking'] },
    { route: 'flights/:id', id: 'flight', shows: 'Check-in is open' },
    { route: 'concierge', shows: 'This one should suit you' },
    { route: 'profile', shows: 'Payment methods', taps: ['Change name'] },
    { route: 'cards', shows: 'Card ending', taps: [/^Remove the card/] },
    { route: 'cards/return', shows: 'You can close this tab' },
    { route: 'delete-account', shows: 'refunded', taps: ['Delete account'] },
    {
      route: 'day',
      shows: 'No day fits yet',
      taps: [/^Plan \d tasting/, 'Book the day', /^Pay/, 'Share this day'],
    },
  ],
  concierge: [
    {
      route: 'desk',
      shows: 'Cave and Library Tour',
      taps: [/June 12/, /First Light Balloons/, 'Cancel slot'],
    },
    {
      route: 'desk/threads/:id',
      id: 'thread',
      shows: 'This one should suit you',
      taps: [/^Itinerary/, 'Propose a booking', /per person/],
    },
  ],
  editor: [
    { route: 'console', shows: 'Quail Gate Winery', taps: ['Offerings', 'Log'] },
    { route: 'console/providers/:id', id: 'long', shows: 'Pin confirmed', taps: ['Archive'] },
    { route: 'console/offerings/:id', id: 'aloft-sunrise', shows: 'Flight details' },
    {
      route: 'console/wines/:id',
      id: 'long-2018',
      shows: 'All changes saved',
      edited: { Name: 'Renamed' },
      taps: ['Back'],
    },
  ],
};

export const pathOf = ({ route, id, query = '' }, ids) =>
  `/${route.replace(/:id\??|\*/, ids[id] ?? id)}${query}`;
