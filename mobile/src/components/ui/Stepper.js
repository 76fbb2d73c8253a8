import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../theme';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export function Stepper({ label, hint, value, min = 1, max, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="group" aria-label={label}>
      <Stack grow gap="none">
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && (
          <Text variant="caption" color="faintInk">
            {hint}
          </Text>
        )}
      </Stack>
      <IconButton
        icon="remove"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
        style={styles.step}
      />
      <Text variant="heading" centered tabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        style={styles.step}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  step: { borderWidth: 1, borderColor: colors.firmLine, backgroundColor: colors.card },
  value: { minWidth: 32 },
}));
