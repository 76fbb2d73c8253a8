import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { personalStore } from '../src/stores/device';

test('on a full device a store changes in memory, and fails only a caller that waits', async () => {
  const store = personalStore('count', { count: z.number().catch(0) });
  await waitFor(() => expect(store.getState().hydrated).toBe(true));
  AsyncStorage.setItem.mockImplementation(() => Promise.reject(new Error('Disk full')));
  await expect(store.setState({ count: 1 })).rejects.toThrow('Disk full');
  store.setState({ count: 2 });
  // A rejection that nobody handles would fail the test on this turn.
  await new Promise((resolve) => setTimeout(resolve));
  expect(store.getState().count).toBe(2);
});
