import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { Button, Notice } from '../../components/ui';
import { useCatalog } from '../../stores/catalog';
import { dequeue } from '../../stores/ratingQueue';
import { useRefusedRatings } from '../../stores/ratings';
import { rate } from './ratingActions';

/** Each edit that the server refused, with its stars and note, until it is sent again or discarded. */
export function RefusedRatings({ wineIds }) {
  const { t } = useTranslation('wine');
  const catalog = useCatalog();
  const refused = useRefusedRatings().filter(({ wineId }) => !wineIds || wineIds.includes(wineId));
  return refused.map((edit) => {
    const wine = catalog?.wineById.get(edit.wineId);
    const what = edit.stars === null ? t('refused.deletion') : t('stars.count', { count: edit.stars });
    return (
      <Notice
        key={edit.wineId}
        tone="danger"
        title={t('refused.title', { wine: wine ? wineTitle(wine) : t('journal.delisted') })}
        message={t(edit.note ? 'refused.withNote' : 'refused.plain', {
          refusal: edit.refusal,
          note: edit.note,
          what,
        })}
      >
        <Button compact variant="secondary" title={t('retry')} onPress={() => rate(edit.wineId, edit)} />
        <Button compact variant="secondary" title={t('refused.discard')} onPress={() => dequeue(edit)} />
      </Notice>
    );
  });
}
