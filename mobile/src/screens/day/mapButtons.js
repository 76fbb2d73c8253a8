// The Explorer's ways into the planner, which take its day and party along.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { writeParams } from '#core/explore/link.js';
import { Button, IconButton } from '../../components/ui';
import { useToday } from '../../lib/useToday';
import { useOffline } from '../../stores/connection';
import { SPACE } from '../../theme';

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
  const open = useOpenPlanner(filters);
  return (
    <Button
      compact
      variant="quiet"
      title={t('addToDay')}
      label={t('addWinery', { name: winery.name })}
      disabled={useOffline()}
      onPress={() => open(winery.id)}
      style={styles.inRow}
    />
  );
}

const styles = { inRow: { maxWidth: '40%', marginVertical: -SPACE.xs, marginRight: -SPACE.md } };
