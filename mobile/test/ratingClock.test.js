import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { HOUR } from '#core/valley/time.js';
import { queryClient } from '../src/data/queryClient';
import { sendRatings } from '../src/data/ratingSender';
import { getSavedRatings } from '../src/data/savedRatings';
import { loseSignal, openApp, withStandIn } from './support/app';

const server = withStandIn();

test('a rating made on a phone whose clock was set back outlasts an earlier deletion', async () => {
  const me = await server.signIn();
  await me.http.post('/ratings', { wineId: 'fogline-pinot', stars: 1 });
  await me.http.delete('/ratings/fogline-pinot');
  await openApp('/offerings/fogline-tasting/rate', me);
  await screen.findByText('0 of 3 rated');
  await waitFor(() => expect(getSavedRatings()).toBeDefined());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  const regainSignal = loseSignal();
  const trueNow = Date.now;
  const setBack = jest.spyOn(Date, 'now').mockImplementation(() => trueNow() - HOUR);
  const stars = screen.getByLabelText(/^Rate .*Pinot Noir/);
  await act(async () => fireEvent.press(within(stars).getByRole('radio', { name: '5 stars' })));
  setBack.mockRestore();
  regainSignal();
  await act(sendRatings);
  expect((await me.http.get('/ratings')).data.ratings).toMatchObject([{ stars: 5 }]);
});
