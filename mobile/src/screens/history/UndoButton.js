import { useTranslation } from 'react-i18next';
import { Button, toast } from '../../components/ui';
import { useUndoImport } from '../../data/history';
import { useOffline } from '../../stores/connection';

export function UndoButton({ importId, onUndone }) {
  const { t } = useTranslation('history');
  const offline = useOffline();
  const undo = useUndoImport({
    onSuccess(count) {
      toast(t('undone', { count }));
      onUndone?.();
    },
  });
  return (
    <Button
      compact
      variant="secondary"
      title={t('undo')}
      busy={undo.isPending}
      disabled={offline}
      onPress={() => undo.mutate(importId, { onError: ({ message }) => toast(message, { tone: 'danger' }) })}
    />
  );
}
