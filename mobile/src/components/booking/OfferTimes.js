import { useTranslation } from 'react-i18next';
import { valleyDate, valleyInstant } from '#core/valley/time.js';
import { serverNow } from '../../lib/clock';
import { formatDay, formatMoment, formatTime, joinFacts } from '../../lib/format';
import { Row, Tag, Text } from '../ui';

const MAX_TIMES = 3;

export const formatOfferTime = ({ date = valleyDate(serverNow()), time }) =>
  formatTime(valleyInstant(date, time));

/** When an offer is for, or why it has no time, in a few words. `failed` says that times could not be fetched. */
export function offerWhen(t, { offering, partySize, date, time, times }, { wantedDay, failed }) {
  if (time) {
    const moment = formatMoment(valleyInstant(date, time));
    const isLater = wantedDay && date !== wantedDay;
    return t(`explore:offer.${isLater ? 'later' : wantedDay ? 'free' : 'next'}`, {
      moment,
      day: isLater && formatDay(wantedDay),
    });
  }
  if (offering.maxParty < partySize) return t('explore:offer.tooSmall', { count: offering.maxParty });
  if (times) return t('explore:offer.none', { context: wantedDay && 'from', day: date && formatDay(date) });
  return t(failed ? 'explore:availability.failed' : 'explore:availability.checking');
}

/** An offer's times with room, from the one that Book opens; or, before a day is known, its usual times. */
export function OfferTimes({ offer }) {
  const { t } = useTranslation('explore');
  const { date, time, times, usualTimes } = offer;
  const all = times ? times.slice(times.indexOf(time)) : usualTimes;
  if (!all.length) return null;
  const shown = all.slice(0, MAX_TIMES).map((each) => formatOfferTime({ date, time: each }));
  const more = all.length > MAX_TIMES && t('offer.more', { count: all.length - MAX_TIMES });
  if (!times)
    return (
      <Text variant="caption" color="softInk">
        {t('offer.usually', { times: joinFacts(...shown, more) })}
      </Text>
    );
  return (
    <Row wrap gap="xs">
      {shown.map((title, index) => (
        <Tag
          key={title}
          tone={index ? 'neutral' : 'success'}
          icon={index ? undefined : 'time-outline'}
          title={title}
        />
      ))}
      {more && (
        <Text variant="caption" color="softInk">
          {more}
        </Text>
      )}
    </Row>
  );
}
