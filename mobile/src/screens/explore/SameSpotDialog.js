import { useTranslation } from 'react-i18next';
import { WineryCard } from '../../components/catalog/cards';
import { Button, Dialog, Stack } from '../../components/ui';

/** Lists the members of a cluster that no zoom can split. */
export function SameSpotDialog({ wineries, matches, onChoose, onClose }) {
  const { t } = useTranslation('map');
  return (
    <Dialog visible title={t('sameSpot', { count: wineries.length })} onClose={onClose}>
      <Stack gap="sm">
        {wineries.map((winery) => (
          <WineryCard
            key={winery.id}
            winery={winery}
            match={matches.forWinery(winery)}
            onPress={() => {
              onClose();
              onChoose(winery);
            }}
          />
        ))}
      </Stack>
      <Button variant="secondary" title={t('close')} onPress={onClose} />
    </Dialog>
  );
}
