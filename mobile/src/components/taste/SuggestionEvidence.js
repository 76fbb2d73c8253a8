import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wineTitle } from '#core/catalog/catalog.js';
import { joinWords } from '../../lib/words';
import { RADIUS, themedStyles } from '../../theme';
import { WineArt } from '../catalog/WineArt';
import { FoldingRow, Row, Stack, Text } from '../ui';

const MAX_NAMED = 3;

/** The wines behind a suggestion, as a fan of bottles and their names. */
export function SuggestionEvidence({ wines }) {
  const { t } = useTranslation('taste');
  const styles = useStyles();
  const named = wines.slice(0, MAX_NAMED);
  const more = wines.length - named.length;
  return (
    <FoldingRow gap="lg">
      <Row gap="none">
        {named.map((wine) => (
          <View key={wine.id} style={styles.bottle}>
            <WineArt wine={wine} />
          </View>
        ))}
      </Row>
      <Stack grow>
        <Text variant="caption" color="softInk">
          {joinWords([...named.map(wineTitle), ...(more ? [t('suggestion.more', { count: more })] : [])])}
        </Text>
      </Stack>
    </FoldingRow>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bottle: {
    width: 44,
    height: 44,
    marginRight: -10,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
}));
