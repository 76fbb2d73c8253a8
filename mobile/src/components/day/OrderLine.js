import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../lib/format';
import { formatDeadline } from '../trip/wording';
import { Row, Stack, Text } from '../ui';
import { priceOf, spanOf } from './wording';

function StopTerms({ stop, now }) {
  const { t } = useTranslation('day');
  const isRefundable = now <= Date.parse(stop.cancelDeadline);
  return (
    <>
      {stop.isRequest && (
        <Text variant="caption" color="amberInk">
          {t('order.request')}
        </Text>
      )}
      {stop.amount > 0 && (
        <Text variant="caption" color={isRefundable ? 'softInk' : 'dangerInk'}>
          {isRefundable
            ? t('booking:refundableUntil', { deadline: formatDeadline(stop.cancelDeadline) })
            : t('order.nonRefundable')}
        </Text>
      )}
    </>
  );
}

/** One booking of a day, with its price. Given `now`, it shows its terms too. */
export function OrderLine({ stop, now, children }) {
  return (
    <Stack gap="xs" role="group" aria-label={stop.place}>
      <Stack gap="none">
        <Row gap="md" style={styles.top}>
          <Stack grow>
            <Text variant="strong">{stop.place}</Text>
          </Stack>
          <Text variant="strong" tabular>
            {priceOf(stop)}
          </Text>
        </Row>
        <Text variant="caption" color="softInk">
          {joinFacts(spanOf(stop), stop.title)}
        </Text>
        {now && <StopTerms stop={stop} now={now} />}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = { top: { alignItems: 'flex-start' } };
