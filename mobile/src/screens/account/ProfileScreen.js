import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { valleyDate } from '#core/valley/time.js';
import { Identity } from '../../components/account/Identity';
import { Menu } from '../../components/account/Menu';
import { offerFile } from '../../components/shell/share';
import { Button, ConfirmDialog, Dialog, Failure, FormField, Screen, toast } from '../../components/ui';
import { useAccountExport } from '../../data/account';
import { useMyRatings, useSavedRatings, useUnsentRatingCount } from '../../data/ratings';
import { useUser } from '../../stores/session';
import { useNameForm } from './useNameForm';
import { useHasDeviceData } from '../../data/deviceData';
import { signOut } from '../../data/session';

function RenameDialog({ onClose }) {
  const { t } = useTranslation('account');
  const { field, button, error } = useNameForm(onClose);
  return (
    <Dialog visible title={t('name.change')} onClose={onClose}>
      <FormField {...field} />
      <Failure error={error} />
      <Button title={t('save')} {...button} />
      <Button variant="secondary" title={t('cancel')} onPress={onClose} />
    </Dialog>
  );
}

function useExportRow() {
  const { t } = useTranslation('ratings');
  const { mutate, isPending } = useAccountExport({
    onSuccess: (stored) =>
      offerFile({
        name: `my-data-${valleyDate(Date.parse(stored.exportedAt))}.json`,
        type: 'application/json',
        text: JSON.stringify(stored, null, 2),
      }),
    onError: ({ message }) => toast(message, { tone: 'danger' }),
  });
  return {
    icon: 'share-outline',
    title: t('myData.title'),
    caption: t(isPending ? 'myData.preparing' : 'myData.caption'),
    onPress: () => isPending || mutate(),
  };
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('account');
  const user = useUser();
  const ratingCount = useMyRatings().length;
  const savedRatings = useSavedRatings();
  const hasDeviceData = useHasDeviceData();
  const unsent = useUnsentRatingCount();
  const exportRow = useExportRow();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  const link = (screen, icon, title, caption) => ({
    icon,
    title,
    caption,
    onPress: () => navigation.navigate(screen),
  });
  const workplace = {
    concierge: link('Desk', 'file-tray-full-outline', t('profile.desk')),
    editor: link('Console', 'create-outline', t('profile.console')),
  }[user.role];

  return (
    <Screen title={t('titles.profile')}>
      <Identity user={user} onRename={() => setDialog('rename')} />
      {workplace && <Menu title={t('profile.staff')} rows={[workplace]} />}
      <Menu
        title={t('profile.taste')}
        rows={[
          link('Palate', 'wine-outline', t('profile.palate'), t('profile.palateCaption')),
          link(
            'MyRatings',
            'star-outline',
            t('profile.ratings'),
            savedRatings.data
              ? t('profile.ratingsCaption', { count: ratingCount })
              : t(savedRatings.error ? 'couldNotLoad' : 'loading'),
          ),
        ]}
      />
      <Menu
        title={t('profile.trips')}
        rows={[
          link('Bookings', 'ticket-outline', t('profile.bookings'), t('profile.bookingsCaption')),
          link('Chat', 'chatbubbles-outline', t('profile.concierge'), t('profile.conciergeCaption')),
          link('Cards', 'card-outline', t('profile.cards')),
        ]}
      />
      <Menu
        title={t('profile.account')}
        rows={[
          link('Passkeys', 'finger-print', t('titles.passkeys'), t('profile.passkeysCaption')),
          link('Privacy', 'shield-checkmark-outline', t('privacy:title')),
          exportRow,
          link('DeleteAccount', 'trash-outline', t('titles.deleteAccount')),
        ]}
      />
      <Button
        variant="secondary"
        icon="log-out-outline"
        title={t('profile.signOut')}
        onPress={unsent || hasDeviceData ? () => setDialog('unsent') : signOut}
      />

      {dialog === 'rename' && <RenameDialog onClose={close} />}
      <ConfirmDialog
        danger
        visible={dialog === 'unsent'}
        title={t('unsent.title', { count: unsent })}
        message={t(unsent ? 'unsent.message' : 'unsent.deviceData')}
        confirmTitle={t('unsent.confirm')}
        cancelTitle={t('unsent.stay')}
        onConfirm={signOut}
        onClose={close}
      />
    </Screen>
  );
}
