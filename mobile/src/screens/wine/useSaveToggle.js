import { toast } from '../../components/ui';
import { useSavedWineryIds, useSaveWinery } from '../../data/savedWineries';
import { useOffline } from '../../stores/connection';
import { useUser } from '../../stores/session';

const showFailure = (error) => toast(error.message, { tone: 'danger' });

/** Whether a winery is `saved`, and the props of a button that changes that. A guest saves offline too. */
export function useSaveToggle({ id }) {
  const saved = useSavedWineryIds().includes(id);
  const { mutate } = useSaveWinery({ onError: showFailure });
  const user = useUser();
  return { saved, disabled: useOffline() && Boolean(user), onPress: () => mutate({ id, saved: !saved }) };
}
