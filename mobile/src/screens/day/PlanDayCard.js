import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Stack, Text } from '../../components/ui';
import { formatDay } from '../../lib/format';
import { RADIUS, SPACE, themedStyles, useIsCramped } from '../../theme';
import { useDraft } from './useDraft';

/** The way into the planner, which says whether a day is already in the making. */
export function PlanDayCard() {
  const { t } = useTranslation('day');
  const styles = useStyles();
  const navigation = useNavigation();
  const { plan, wishes } = useDraft();
  return (
    <Card onPress={() => navigation.navigate('Day')} style={styles.card} contentStyle={styles.content}>
      {!useIsCramped() && (
        <View style={styles.tile}>
          <Icon name="trail-sign" size={22} color="amber" />
        </View>
      )}
      <Stack grow gap="none">
        <Text variant="heading" color="onAmber">
          {t('titles.day')}
        </Text>
        <Text variant="caption" color="onAmber">
          {plan
            ? t('lead.kept', { day: formatDay(wishes.date), count: plan.stops.length })
            : t('lead.promise')}
        </Text>
      </Stack>
      <Icon name="arrow-forward" size={20} color="onAmber" />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.amber, borderColor: colors.amber },
  content: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md, paddingRight: SPACE.lg },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.onAmber,
  },
}));
