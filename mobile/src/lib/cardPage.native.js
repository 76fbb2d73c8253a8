import * as WebBrowser from 'expo-web-browser';
import { CARD_RETURN_LINK } from '#core/schemas/booking.js';

export const cardPage = {
  // The page needs none of the browser's cookies, and iOS asks permission to "sign in" before it shares them.
  open: (url) => WebBrowser.openAuthSessionAsync(url, CARD_RETURN_LINK, { preferEphemeralSession: true }),
};
