import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, withStandIn } from './support/app';

withStandIn();

test('a link opens its tab, and a guest is invited to sign in', async () => {
  await openApp('/trip');
  expect(await screen.findByText('Your trip, day by day')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  expect(await screen.findByText('Make the valley yours')).toBeOnTheScreen();
});
