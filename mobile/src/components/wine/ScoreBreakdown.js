// A score's arithmetic, folded away until it is asked for.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE, themedStyles } from '../../theme';
import { FoldingRow, Icon, Stack, Tap, Text } from '../ui';

export function BreakdownLine({ name, detail, value, total }) {
  const styles = useStyles();
  return (
    <FoldingRow gap="lg" role="listitem" accessible style={[styles.line, total && styles.total]}>
      <Stack grow gap="none">
        <Text variant={total ? 'strong' : 'body'}>{name}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="softInk">
            {detail}
          </Text>
        )}
      </Stack>
      <Text variant="strong" color={total ? 'claretInk' : 'ink'} tabular>
        {value}
      </Text>
    </FoldingRow>
  );
}

/** Children are its lines. */
export function ScoreBreakdown({ note, children }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <Stack gap="none" style={styles.working}>
      <Tap pressedScale={0.985} aria-expanded={open} onPress={() => setOpen(!open)} style={styles.opener}>
        <Text variant="label" color="amberInk" style={styles.question}>
          {t('breakdown.open')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="amberInk" />
      </Tap>
      {open && (
        <Stack style={styles.body}>
          <Stack gap="sm" role="list" aria-label={t('breakdown.open')}>
            {children}
          </Stack>
          <Text variant="caption" color="faintInk">
            {note}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  working: { marginBottom: -SPACE.md, paddingTop: SPACE.xs, borderTopWidth: 1, borderColor: colors.line },
  opener: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  question: { flexShrink: 1 },
  body: { paddingBottom: SPACE.md },
  line: { alignItems: 'flex-start', justifyContent: 'flex-end', rowGap: 0 },
  total: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: colors.firmLine },
}));
