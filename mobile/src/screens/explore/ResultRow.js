import { memo } from 'react';
import { View } from 'react-native';
import { WineryCard } from '../../components/catalog/cards';
import { StopTag } from '../../components/explore/StopTag';
import { Tag } from '../../components/ui';
import { formatMiles, formatPrice, formatTime, joinFacts } from '../../lib/format';
import { SPACE, TARGET } from '../../theme';
import { SaveButton } from './SaveButton';

/** With `onChoose` and `onHover` it stands beside the map, and shows its pin instead of opening. */
export const ResultRow = memo(function ResultRow({
  winery,
  km,
  opening,
  booking,
  onChoose,
  onHover,
  ...card
}) {
  const paired = onChoose && {
    onPress: () => onChoose(winery),
    onHoverIn: () => onHover([winery]),
    onHoverOut: () => onHover([]),
  };
  return (
    <View style={styles.row}>
      <WineryCard
        winery={winery}
        detail={formatMiles(km)}
        end={<View style={styles.roomToSave} />}
        {...card}
        {...paired}
      >
        {booking && <StopTag booking={booking} />}
        {opening && (
          <Tag
            tone="success"
            icon="time-outline"
            title={joinFacts(formatTime(opening.start), formatPrice(opening.offering))}
          />
        )}
      </WineryCard>
      <SaveButton winery={winery} style={styles.save} />
    </View>
  );
});

const styles = {
  row: { paddingBottom: 10 },
  roomToSave: { width: TARGET - SPACE.xl },
  save: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
};
