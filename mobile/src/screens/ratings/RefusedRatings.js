import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { Button, Notice } from '../../components/ui';
import { useCatalog } from '../../data/catalog';
import { dequeue } from '../../stores/ratingQueue';
import { useRefusedRatings } from '../../data/ratings';
import { rate } from './ratingActions';

/** Each edit that the server refused, with its stars and note, until it is sent again or discarded. */
export function RefusedRatings({ wineIds }) {
  const { t } = useTranslation('ratings');
  const catalog = useCatalog();
  const refused = useRefusedRatings().filter(({ wineId }) => !wineIds || wineIds.includes(wineId));
  return refused.map((edit) => {
    const wine = catalog?.wineById.get(edit.wineId);
    const { refusal, editedAt, ...changes } = edit;
    const what = edit.stars
      ? t('stars.count', { count: edit.stars })
      : t(edit.note ? 'refused.note' : 'refused.deletion');
    return (
      <Notice
        key={edit.wineId}
        tone="danger"
        title={t('refused.title', { wine: wine ? wineTitle(wine) : t('journal.delisted') })}
        message={t(edit.note ? 'refused.withNote' : 'refused.plain', {
          refusal,
          note: edit.note,
          what,
        })}
      >
        <Button compact variant="secondary" title={t('retry')} onPress={() => rate(edit.wineId, changes)} />
        <Button compact variant="secondary" title={t('refused.discard')} onPress={() => dequeue(edit)} />
      </Notice>
    );
  });
}
