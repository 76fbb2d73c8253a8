import { useTranslation } from 'react-i18next';
import { PalateSummary } from '../../components/taste/PalateSummary';
import { SuggestionEvidence } from '../../components/taste/SuggestionEvidence';
import { levelName } from '../../components/taste/wording';
import { Button, Card, Failure, Notice, Row, Stack, Text } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { useSuggestion } from './useSuggestion';

function questionOf(t, { attribute, from, to }, wines) {
  const direction = from === null ? 'set' : to < from ? 'lower' : 'raise';
  const levels = [...new Set(wines.map((wine) => wine[attribute]))];
  const count = wines.length;
  return t('suggestion.question', {
    evidence:
      levels.length === 1
        ? t(`${attribute}.loved.alike`, { count, phrase: t(`${attribute}.phrases.${levels[0]}`) })
        : t(`${attribute}.loved.${direction}`, { count }),
    change: t('suggestion.change', { attribute: t(`${attribute}.name`), name: levelName(attribute, to) }),
  });
}

function Taken({ taken, pending, error, act, close }) {
  const { t } = useTranslation('taste');
  const offline = useOffline();
  const [{ attribute, to }] = taken.changes;
  const title = taken.isWhole
    ? t('suggestion.wholeTaken')
    : t('suggestion.taken', { attribute: t(`attribute.${attribute}`), name: levelName(attribute, to) });
  return (
    <Stack gap="sm">
      <Notice tone="success" title={title} message={t('suggestion.followed')}>
        <Button
          compact
          variant="secondary"
          title={t('undo')}
          busy={pending === 'undo'}
          disabled={offline}
          onPress={() => act('undo')}
        />
        <Button compact variant="quiet" title={t('done')} onPress={close} />
      </Notice>
      <Failure error={error} />
    </Stack>
  );
}

/** Asks whether my profile should follow my ratings. Nothing when they agree. */
export function SuggestionCard() {
  const { t } = useTranslation('taste');
  const offline = useOffline();
  const suggestion = useSuggestion();
  const { offer, taken, act, pending, error } = suggestion;
  if (taken) return <Taken {...suggestion} />;
  if (!offer) return null;

  const { isWhole, changes, edit, wines } = offer;
  const [change] = changes;
  const button = (action) => ({
    busy: pending === action,
    disabled: offline || Boolean(pending),
    onPress: () => act(action),
  });

  return (
    <Card role="group" aria-label={t('suggestion.eyebrow')}>
      <Stack gap="xs">
        <Text variant="eyebrow" color="claretInk">
          {t('suggestion.eyebrow')}
        </Text>
        <Text variant="subheading">
          {isWhole ? t('suggestion.whole', { count: wines.length }) : questionOf(t, change, wines)}
        </Text>
      </Stack>
      {isWhole && <PalateSummary profile={edit} />}
      <SuggestionEvidence wines={wines} attribute={!isWhole && change.attribute} />
      <Failure error={error} />
      <Row wrap>
        <Button
          compact
          title={
            isWhole
              ? t('suggestion.acceptWhole')
              : t('suggestion.accept', { name: levelName(change.attribute, change.to) })
          }
          {...button('accept')}
        />
        <Button compact variant="secondary" title={t('suggestion.dismiss')} {...button('dismiss')} />
      </Row>
    </Card>
  );
}
