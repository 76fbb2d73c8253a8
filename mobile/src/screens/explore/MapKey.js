import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Legend } from '../../components/explore/Legend';
import { Button } from '../../components/ui';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { PartySwitch } from '../taste/PartySwitch';

/** At the map's foot: whose taste it shows, or a way to the quiz, and the legend. Each part reports its size. */
export function MapKey({
  found: { matches, savedIds, stops },
  basis,
  bottom,
  onSwitchLayout,
  onLegendLayout,
}) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useNavigation();
  const { personalized } = matches;
  return (
    <View pointerEvents="box-none" style={[styles.foot, { bottom }]}>
      <View style={styles.switch} onLayout={onSwitchLayout}>
        {personalized ? (
          <PartySwitch />
        ) : (
          <Button
            compact
            icon="wine-outline"
            title={t('takeQuiz')}
            onPress={() => navigation.navigate('Onboarding', { then: 'back' })}
          />
        )}
      </View>
      <View style={styles.legend} onLayout={onLegendLayout}>
        <Legend {...{ basis, personalized }} saved={savedIds.length > 0} booked={stops.size > 0} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  foot: { position: 'absolute', left: SPACE.md, right: SPACE.md, alignItems: 'flex-start', gap: SPACE.sm },
  switch: { borderRadius: RADIUS.control, backgroundColor: colors.inset, ...lift.mid },
  legend: { maxWidth: '100%' },
}));
