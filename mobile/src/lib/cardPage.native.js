import * as WebBrowser from 'expo-web-browser';
import { CARD_RETURN_LINK } from '#core/schemas/booking.js';

export const cardPage = { open: (url) => WebBrowser.openAuthSessionAsync(url, CARD_RETURN_LINK) };
