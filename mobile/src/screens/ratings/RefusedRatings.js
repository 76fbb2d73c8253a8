import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { Button, Notice } from '../../components/ui';
import { useCatalog } from '../../data/catalog';
import { dequeue } from '../../stores/ratingQueue';
import { saveRating, useRefusedRatings } from '../../data/ratings';

function kindOf({ note, label }) {
  if (label) return 'label';
  return note ? 'note' : 'deletion';
}

/** Each edit that the server refused, with its stars and note, until it is sent again or discarded. */
export function RefusedRatings({ wineIds }) {
  const { t } = useTranslation('ratings');
  const catalog = useCatalog();
  const refused = useRefusedRatings().filter(({ wineId }) => !wineIds || wineIds.includes(wineId));
  return refused.map((edit) => {
    const wine = edit.wine ?? catalog?.wineById.get(edit.wineId);
    const { refusal, editedAt, ...changes } = edit;
    const what = edit.stars ? t('stars.count', { count: edit.stars }) : t(`refused.${kindOf(edit)}`);
    return (
      <Notice
        key={edit.wineId}
        tone="danger"
        title={t('refused.title', { wine: wine ? wineTitle(wine) : t('refused.unknownWine') })}
        message={t(edit.note ? 'refused.withNote' : 'refused.plain', { refusal, note: edit.note, what })}
      >
        <Button
          compact
          variant="secondary"
          title={t('retry')}
          onPress={() => saveRating(edit.wineId, changes)}
        />
        <Button compact variant="secondary" title={t('refused.discard')} onPress={() => dequeue(edit)} />
      </Notice>
    );
  });
}
