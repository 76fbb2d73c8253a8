import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { Button, Card, Row, Stack, Text } from '../../components/ui';
import { NoteDialog } from '../../components/wine/NoteDialog';
import { StarPicker } from '../../components/wine/StarPicker';
import { useMyRatings, useSavedRatings } from '../../data/ratings';
import { useUser } from '../../stores/session';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { useSignedInAction } from '../account/flow';
import { deleteRating, rateWithUndo } from './ratingActions';
import { WaitingTag } from './WaitingTag';

/** The rating control: one tap gives stars, and a note can follow. */
export function MyRating({ wine }) {
  const { t } = useTranslation('ratings');
  const styles = useStyles();
  const user = useUser();
  const rating = useMyRatings().find(({ wineId }) => wineId === wine.id);
  // The rating as the dialog found it, so that a change from another phone cannot close the dialog mid-sentence.
  const [noting, setNoting] = useState(null);

  const change = (edit, message) => rateWithUndo(wine, edit, { before: rating, message });
  const setStars = useSignedInAction((stars) => change({ stars }, t('rating.saved', { count: stars })), {
    ready: useSavedRatings().isFetched,
  });
  const setNote = (note) => change({ ...(!rating && { stars: noting.stars }), note }, t('note.saved'));

  return (
    <Card role="group" aria-label={t('rating.title')}>
      <Stack gap="xs" style={styles.centered}>
        <Text variant="subheading" level={2} centered>
          {rating ? t(`stars.verdict.${rating.stars}`) : t('rating.prompt')}
        </Text>
        <StarPicker size={36} label={t('rating.title')} value={rating?.stars} onChange={setStars} />
        {!rating && wine.body !== null && (
          <Text variant="caption" color="softInk" centered>
            {t(user ? 'rating.hint' : 'rating.guestHint')}
          </Text>
        )}
        <WaitingTag rating={rating} style={styles.waiting} />
      </Stack>
      {Boolean(rating?.note) && <Text style={styles.note}>{rating.note}</Text>}
      {rating && (
        <Row spread wrap style={styles.actions}>
          <Button
            compact
            variant="quiet"
            icon="create-outline"
            title={t(rating.note ? 'note.edit' : 'note.add')}
            onPress={() => setNoting(rating)}
          />
          <Button
            compact
            variant="quiet"
            icon="trash-outline"
            title={t('rating.delete')}
            onPress={() => deleteRating(rating)}
          />
        </Row>
      )}
      {noting && user && (
        <NoteDialog
          title={wineTitle(wine)}
          note={noting.note}
          onSave={setNote}
          onClose={() => setNoting(null)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  centered: { alignItems: 'center' },
  waiting: { alignSelf: 'center' },
  note: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.inset },
  actions: { margin: -SPACE.sm },
}));
