import { useTranslation } from 'react-i18next';
import { sortWineries } from '#core/explore/order.js';
import { WineryCard } from '../../components/catalog/cards';
import { Button, Dialog, Stack } from '../../components/ui';

/** Lists the members of a cluster that no zoom can split, by name. */
export function SameSpotDialog({ wineries, matchFor, onChoose, onClose }) {
  const { t } = useTranslation('map');
  return (
    <Dialog
      visible
      title={t('sameSpot', { count: wineries.length })}
      onClose={onClose}
      footer={<Button variant="secondary" title={t('close')} onPress={onClose} />}
    >
      <Stack gap="sm">
        {sortWineries(wineries, 'name').map((winery) => (
          <WineryCard
            key={winery.id}
            winery={winery}
            match={matchFor(winery)}
            onPress={() => {
              onClose();
              onChoose(winery);
            }}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
