// Form controls for the record in the surrounding FormProvider. Each finds its words under `field.<name>`.
import { Children } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE, useTextScale } from '../../theme';
import { Card, ChipGroup, FormField, Icon, Row, Section, Stack, Tap, Text } from '../ui';

const MIN_FIELD_WIDTH = 200;

function useWords(name) {
  const { t, i18n } = useTranslation('console');
  const key = `field.${name.split('.').at(-1)}`;
  const optional = (part) => (i18n.exists(`console:${key}.${part}`) ? t(`${key}.${part}`) : undefined);
  return { label: t(`${key}.label`), hint: optional('hint'), problem: optional('problem') };
}

export function Entry({ name, ...props }) {
  return <FormField control={useFormContext().control} name={name} {...useWords(name)} {...props} />;
}

export const NumberEntry = (props) => <Entry inputMode="numeric" {...props} />;

/** The line beneath a control: its error if it has one, else its hint. */
export function Note({ error, problem, hint }) {
  const { t } = useTranslation();
  if (!error && !hint) return null;
  return (
    <Text variant="caption" color={error ? 'dangerInk' : 'faintInk'} role={error ? 'alert' : undefined}>
      {error ? (error.type === 'server' ? error.message : (problem ?? t('checkField'))) : hint}
    </Text>
  );
}

/** Chips over `values`, each worded by `titleOf`. */
export function Choice({ name, values, titleOf, multiple, ...overrides }) {
  const { field, fieldState } = useController({ name });
  const { label, ...words } = { ...useWords(name), ...overrides };
  return (
    <Stack gap="xs">
      <ChipGroup
        label={label}
        multiple={multiple}
        options={values.map((value) => ({ value, title: titleOf(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <Note error={fieldState.error} {...words} />
    </Stack>
  );
}

export function Check({ name, disabled, ...overrides }) {
  const { field, fieldState } = useController({ name });
  const { label, ...words } = { ...useWords(name), ...overrides };
  return (
    <View>
      <Tap
        role="checkbox"
        aria-checked={field.value}
        haptic="select"
        pressedScale={1}
        disabled={disabled}
        onPress={() => field.onChange(!field.value)}
        style={styles.check}
      >
        <Icon
          name={field.value ? 'checkbox' : 'square-outline'}
          size={24}
          color={field.value ? 'amberInk' : 'softInk'}
        />
        <Text variant="strong" style={styles.checkLabel}>
          {label}
        </Text>
      </Tap>
      <Note error={fieldState.error} {...words} />
    </View>
  );
}

/** Fields that stand side by side where there is room. */
export function Beside({ children }) {
  const flexBasis = MIN_FIELD_WIDTH * useTextScale();
  return (
    <Row wrap gap="md" style={styles.beside}>
      {Children.map(children, (child) => (
        <View style={[styles.share, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

export function FormPart({ children, ...section }) {
  return (
    <Section {...section}>
      <Card contentStyle={styles.part}>{children}</Card>
    </Section>
  );
}

const styles = {
  check: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: SPACE.sm },
  checkLabel: { flexShrink: 1 },
  beside: { alignItems: 'flex-start' },
  share: { flexGrow: 1, flexShrink: 1 },
  part: { gap: SPACE.lg },
};
