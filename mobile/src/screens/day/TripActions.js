import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCalledOff } from '#core/booking/states.js';
import { isAhead } from '#core/trip/itinerary.js';
import { valleyDate } from '#core/valley/time.js';
import { Button, Row } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { ShareDialog } from './ShareDialog';

/** Plans another day of the trip, or shares what is ahead of its `items`. */
export function TripActions({ items }) {
  const { t } = useTranslation('day');
  const navigation = useNavigation();
  const now = useNow();
  const [sharing, setSharing] = useState(false);
  const ahead = items.filter((item) => !isCalledOff(item) && isAhead(item, now));
  return (
    <Row wrap>
      <Button
        compact
        icon="trail-sign-outline"
        title={t('titles.day')}
        style={styles.filling}
        onPress={() => navigation.navigate('Day')}
      />
      {ahead.length > 0 && (
        <Button
          compact
          variant="secondary"
          icon="share-outline"
          title={t('share.button')}
          style={styles.filling}
          onPress={() => setSharing(true)}
        />
      )}
      {sharing && <ShareDialog items={ahead} from={valleyDate(now)} onClose={() => setSharing(false)} />}
    </Row>
  );
}

const styles = { filling: { flexGrow: 1 } };
