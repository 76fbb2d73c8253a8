// The Explorer's ways into the planner, which take its day and party along.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { writeParams } from '#core/explore/link.js';
import { Button, Icon, IconButton, Tap, Text } from '../../components/ui';
import { useToday } from '../../lib/useToday';
import { useOffline } from '../../stores/connection';
import { RADIUS, SPACE, themedStyles } from '../../theme';

function useOpenPlanner({ sameDay, date, partySize }) {
  const navigation = useNavigation();
  const today = useToday();
  return (add) => navigation.navigate('Day', writeParams({ date: sameDay ? today : date, partySize, add }));
}

export function PlanButton({ link, labeled }) {
  const { t } = useTranslation('day');
  const open = useOpenPlanner(link.filters);
  const button = { icon: 'trail-sign-outline', onPress: () => open() };
  if (labeled) return <Button compact title={t('titles.day')} {...button} />;
  return <IconButton color="amberInk" label={t('titles.day')} {...button} />;
}

export function AddToDayButton({ winery, filters }) {
  const { t } = useTranslation('day');
  const styles = useStyles();
  const open = useOpenPlanner(filters);
  return (
    <Tap
      label={t('addWinery', { name: winery.name })}
      disabled={useOffline()}
      onPress={() => open(winery.id)}
      style={styles.add}
    >
      <Icon name="add" size={18} color="ink" />
      <Text variant="caption">{t('addToDay')}</Text>
    </Tap>
  );
}

// The card's row has no room for a third button with words beside its icon.
const useStyles = themedStyles(({ colors }) => ({
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.firmLine,
  },
}));
