import { useTranslation } from 'react-i18next';
import { swapping } from '#core/dayPlan/draft.js';
import { StopFace } from '../../components/day/StopFace';
import { minutesOnRoad } from '../../components/day/wording';
import { Button, Card, Dialog, Loaded, Stack, Text } from '../../components/ui';
import { useDayPlans } from '../../data/dayPlans';
import { useMatches } from '../../data/matches';
import { formatDuration } from '../../lib/format';
import { SPACE } from '../../theme';

// A free hour is no slot to replace, so its one alternative is the best table.
const othersIn = ({ alternatives, plans }) =>
  alternatives ?? plans.map((plan) => ({ plan, stop: plan.stops.find(({ kind }) => kind === 'lunch') }));

/** What else fits in one stop's place, best first. */
export function SwapDialog({ stop, day, catalog, onClose }) {
  const { t } = useTranslation('day');
  const matches = useMatches();
  // The day may have been checked again since the stop was chosen.
  const current = day.plan.timeline.find(({ kind, slotId }) => kind === stop.kind && slotId === stop.slotId);
  const query = useDayPlans({ ...day.request, ...swapping(day.plan, current ?? stop) });

  const card = (other) => {
    const more = minutesOnRoad(other.plan) - minutesOnRoad(day.plan);
    const choose = () => {
      day.swap(stop, other);
      onClose();
    };
    return (
      <Card key={other.stop.slotId ?? other.stop.kind} onPress={choose} contentStyle={styles.card}>
        <StopFace stop={other.stop} partySize={day.wishes.partySize} {...{ catalog, matches }}>
          <Text variant="caption" color="softInk">
            {t(more ? `swap.${more > 0 ? 'more' : 'less'}` : 'swap.same', {
              drive: formatDuration(Math.abs(more)),
            })}
          </Text>
        </StopFace>
      </Card>
    );
  };
  return (
    <Dialog
      visible
      title={stop.place ? t('swap.title', { place: stop.place }) : t('stop.findTable')}
      onClose={onClose}
      footer={<Button variant="secondary" title={t('swap.keep')} onPress={onClose} />}
    >
      <Loaded query={query}>
        {(answer) => (
          <Stack>
            <Text color="softInk">{t(othersIn(answer).length ? 'swap.about' : 'swap.none')}</Text>
            {othersIn(answer).map(card)}
          </Stack>
        )}
      </Loaded>
    </Dialog>
  );
}

const styles = { card: { padding: SPACE.md } };
