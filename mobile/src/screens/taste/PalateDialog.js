import { useTranslation } from 'react-i18next';
import { Button, Dialog, Failure, FoldingRow, toast } from '../../components/ui';
import { useAccountOffline } from '../../data/deviceData';
import { useEditProfile } from '../../data/palate';

/** A dialog whose Save makes `changes` to the palate, and then shows the `saved` message. */
export function PalateDialog({ title, changes, saved, onClose, children }) {
  const { t } = useTranslation();
  const offline = useAccountOffline();
  const edit = useEditProfile();

  function onSuccess() {
    toast(saved);
    onClose();
  }

  const footer = (
    <>
      <Failure error={edit.error} />
      <FoldingRow>
        <Button grow variant="secondary" title={t('cancel')} onPress={onClose} />
        <Button
          grow
          title={t(offline ? 'offline.title' : 'save')}
          busy={edit.isPending}
          disabled={offline}
          onPress={() => edit.mutate(changes, { onSuccess })}
        />
      </FoldingRow>
    </>
  );
  return (
    <Dialog visible title={title} footer={footer} onClose={onClose}>
      {children}
    </Dialog>
  );
}
