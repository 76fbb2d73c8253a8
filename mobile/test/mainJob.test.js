import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useConnection } from '../src/stores/connection';
import { openApp, withStandIn } from './support/app';

const server = withStandIn();
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

test('the quiz leads to Home, with matches', async () => {
  await openApp('/quiz', await server.signIn());
  for (let question = 1; question <= 5; question += 1) {
    await screen.findByText(`Question ${question} of 6`);
    if (question === 2) fireEvent(screen.getByLabelText('Body'), 'valueChange', 5);
    await press('Next');
    // The buttons ignore what could be the second half of a double tap.
    await waitFor(() =>
      expect(screen.UNSAFE_queryAllByProps({ pointerEvents: 'none', grow: true })).toHaveLength(0),
    );
  }
  await press('See my matches');
  expect(await screen.findByText('For you')).toBeOnTheScreen();
  expect(await screen.findAllByText(/^(Top|Good) match$|^Worth a try$/)).not.toHaveLength(0);
});

test('a tasting is booked with a demo card and appears in the trip', async () => {
  await openApp('/offerings/larkspur-tasting', await server.signIn());
  await press('Book');
  await press(/^2:00 PM/, 'radio');
  await press('Add a demo card');
  await press('Pay $170');
  expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
  await press('See my trip');
  expect(await screen.findByText('Add a plan')).toBeOnTheScreen();
  expect(await screen.findByText(/^Bench Tasting · \d guest/)).toBeOnTheScreen();

  act(() => useConnection.setState({ offline: true }));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
