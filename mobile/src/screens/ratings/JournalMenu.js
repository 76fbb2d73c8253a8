import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { valleyDate } from '#core/valley/time.js';
import { ratingsToCsv } from '#core/wine/ratingsCsv.js';
import { offerFile } from '../../components/shell/share';
import { Button, Dialog, IconButton, RowCard, Stack } from '../../components/ui';
import { serverNow } from '../../lib/clock';
import { useMyRatings, useSavedRatings } from '../../data/ratings';

/** The journal's ways in and out: a wine of my own, a file to import, and a file to take away. */
export function JournalMenu() {
  const { t } = useTranslation('ratings');
  const navigation = useNavigation();
  const ratings = useMyRatings();
  const isWhole = Boolean(useSavedRatings().data);
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const choice = (name, icon, action) => (
    <RowCard
      icon={icon}
      title={t(`menu.${name}`)}
      caption={t(`menu.${name}Caption`)}
      onPress={() => {
        close();
        action();
      }}
    />
  );
  const exportCsv = () =>
    offerFile({
      name: `wine-ratings-${valleyDate(serverNow())}.csv`,
      type: 'text/csv',
      text: ratingsToCsv(ratings),
    });
  return (
    <>
      <IconButton icon="add" label={t('menu.add')} onPress={() => navigation.navigate('KeepWine')} />
      <IconButton icon="ellipsis-horizontal" label={t('menu.title')} onPress={() => setOpen(true)} />
      <Dialog visible={isOpen} title={t('menu.title')} onClose={close}>
        <Stack gap="sm">
          {choice('import', 'download-outline', () => navigation.navigate('ImportHistory'))}
          {isWhole && ratings.length > 0 && choice('export', 'share-outline', exportCsv)}
        </Stack>
        <Button variant="secondary" title={t('close')} onPress={close} />
      </Dialog>
    </>
  );
}
