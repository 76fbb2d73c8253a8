import i18next from 'i18next';
import { valleyDate } from '#core/valley/time.js';
import { formatDate, formatTime } from '../../lib/format';

/** An itinerary item with its place, since half the valley's tastings share a title. */
export const nameOfItem = ({ title, place }) => (place ? i18next.t('trip:itemAt', { title, place }) : title);

/** A deadline, always with its date: the valley's "today" may not be the reader's. */
export const formatDeadline = (instant) =>
  i18next.t('moment', { day: formatDate(valleyDate(Date.parse(instant))), time: formatTime(instant) });
