import { View } from 'react-native';
import { formatTime, joinFacts } from '../../lib/format';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Text } from '../ui';

export function Bubble({ message, sender, mine }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
      <Text selectable color={mine ? 'onAmber' : 'ink'}>
        {message.body}
      </Text>
      <Text variant="caption" color={mine ? 'onAmber' : 'faintInk'}>
        {joinFacts(sender, formatTime(message.sentAt))}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.amber },
  theirs: { alignSelf: 'flex-start', backgroundColor: colors.inset },
}));
