import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { hurriedDrives } from '#core/trip/drives.js';
import { busyFrom, overlapsOf } from '#core/trip/itinerary.js';
import { formatTime } from '../../lib/format';
import { Notice } from '../ui';
import { driveFigures, lineOfItem, nameOfItem } from './wording';

/** What a booking that is not made yet would overlap, and the drives that it would hurry; null if none. */
export function clashesOf(item, items) {
  const [overlaps, drives] = [overlapsOf(item, items), hurriedDrives(item, items)];
  return overlaps.length || drives.length ? { item, overlaps, drives } : null;
}

function hurryOf(drive, item) {
  const [key, other, at] =
    drive.to === item ? ['after', drive.from, drive.from.endsAt] : ['before', drive.to, busyFrom(drive.to)];
  return i18next.t(`trip:drive.${key}`, {
    ...driveFigures(drive),
    title: nameOfItem(other),
    time: formatTime(at),
  });
}

/** Warns of what `clashesOf` found, if anything. */
export function Clashes({ clashes }) {
  const { t } = useTranslation('trip');
  if (!clashes) return null;
  const { item, overlaps, drives } = clashes;
  const warning = { tone: 'amber', icon: 'warning-outline' };
  return (
    <>
      {overlaps.length > 0 && (
        <Notice {...warning} title={t('booking:clash')} message={overlaps.map(lineOfItem).join('\n')} />
      )}
      {drives.map((drive) => (
        <Notice
          {...warning}
          key={drive.to.startsAt}
          title={t(`drive.${drive.problem}`)}
          message={hurryOf(drive, item)}
        />
      ))}
    </>
  );
}
