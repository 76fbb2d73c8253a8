import { useTranslation } from 'react-i18next';
import { isSameDay } from '#core/dayPlan/draft.js';
import { formatDuration } from '../../lib/format';
import { RADIUS, SPACE, themedStyles, useIsCramped } from '../../theme';
import { Icon, Row, Stack, Tap, Text } from '../ui';
import { minutesOnRoad, priceOf } from './wording';

/** The days to choose among, side by side. With `firstIsOwn`, the first is the one that the traveler has shaped. */
export function DayOptions({ plans, chosen, firstIsOwn, disabled, onChoose }) {
  const { t } = useTranslation('day');
  const styles = useStyles();
  const cramped = useIsCramped();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('options.label')} style={!cramped && styles.across}>
      {plans.map((idea, index) => {
        const isChosen = isSameDay(idea, chosen);
        const plan = isChosen ? chosen : idea;
        const rank = index - Number(firstIsOwn);
        return (
          <Tap
            key={index}
            role="radio"
            aria-checked={isChosen}
            haptic="select"
            disabled={disabled && !isChosen}
            onPress={() => isChosen || onChoose(idea)}
            style={[styles.option, !cramped && styles.sharing, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'amberInk' : 'ink'}>
              {t(rank < 0 ? 'options.own' : `options.rank.${rank}`)}
            </Text>
            <Row wrap gap="none" style={styles.facts}>
              <Text variant="caption" color="softInk" tabular>
                {priceOf(plan)}
              </Text>
              <Row gap="none" style={styles.drive}>
                <Icon name="car-outline" size={13} />
                <Text variant="caption" color="softInk" tabular>
                  {formatDuration(minutesOnRoad(plan))}
                </Text>
              </Row>
            </Row>
          </Tap>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  across: { flexDirection: 'row' },
  facts: { columnGap: 6 },
  drive: { gap: 2 },
  sharing: { flex: 1 },
  option: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.firmLine,
    backgroundColor: colors.card,
  },
  chosen: {
    borderColor: colors.amber,
    backgroundColor: colors.amberWash,
    boxShadow: `inset 0 0 0 1px ${colors.amber}`,
  },
}));
