import i18next from 'i18next';
import { valleyDate } from '#core/valley/time.js';
import { formatDate, formatDuration, formatTime, joinFacts } from '../../lib/format';

/** An itinerary item with its place, since half the valley's tastings share a title. */
export const nameOfItem = ({ title, place }) => (place ? i18next.t('trip:itemAt', { title, place }) : title);

export const lineOfItem = (item) => joinFacts(formatTime(item.startsAt), nameOfItem(item));

/** The values for a sentence about a drive and the time that there is for it. */
export const driveFigures = ({ minutes, gap }) => ({
  drive: formatDuration(minutes),
  gap: formatDuration(gap),
  context: gap ? undefined : 'noGap',
});

/** A deadline, always with its date: the valley's "today" may not be the reader's. */
export const formatDeadline = (instant) =>
  i18next.t('moment', { day: formatDate(valleyDate(Date.parse(instant))), time: formatTime(instant) });
