import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME } from '#core/schemas/trip.js';
import { MIN_KG, MAX_KG } from '#core/trip/balloon.js';
import { convertRow, kgToPounds } from '#core/trip/weights.js';
import { Card, FormField, Icon, Row, Section, Segments, Stack, Tap, Text } from '../../components/ui';
import { RADIUS, SPACE, themedStyles } from '../../theme';

const RANGES = {
  lb: { min: kgToPounds(MIN_KG), max: kgToPounds(MAX_KG) },
  kg: { min: MIN_KG, max: MAX_KG },
};

export function Passengers({ form: { control, setValue, formState } }) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const { field: unit } = useController({ control, name: 'unit' });
  const passengers = useWatch({ control, name: 'passengers' });
  const switchUnit = (chosen) => {
    const converted = passengers.map((row) => convertRow(row, unit.value, chosen));
    unit.onChange(chosen);
    setValue('passengers', converted, { shouldValidate: formState.isSubmitted });
  };
  return (
    <Section
      title={t('flight.passengers')}
      action={
        <Segments
          label={t('checkIn.unit')}
          options={Object.keys(RANGES).map((value) => ({ value, title: t(`checkIn.units.${value}`) }))}
          value={unit.value}
          onChange={switchUnit}
        />
      }
    >
      {passengers.map((_, index) => (
        <Card key={index} role="group" aria-label={t('checkIn.passenger', { number: index + 1 })}>
          <Row wrap gap="md" style={styles.fields}>
            <FormField
              control={control}
              name={`passengers.${index}.name`}
              label={t('checkIn.name', { number: index + 1 })}
              problem={t('checkIn.nameProblem')}
              maxLength={MAX_NAME}
              autoCapitalize="words"
              style={styles.name}
            />
            <FormField
              control={control}
              name={`passengers.${index}.weightKg`}
              label={t('checkIn.weight', { unit: t(`checkIn.units.${unit.value}`) })}
              problem={t(`checkIn.weightProblem.${unit.value}`, RANGES[unit.value])}
              inputMode="numeric"
              maxLength={5}
              end={<Text color="softInk">{t(`checkIn.units.${unit.value}`)}</Text>}
              style={styles.weight}
            />
          </Row>
        </Card>
      ))}
    </Section>
  );
}

export function Acknowledgement({ control }) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'safetyAcknowledged' }).field;
  return (
    <Tap
      role="checkbox"
      aria-checked={value}
      haptic="select"
      pressedScale={0.985}
      onPress={() => onChange(!value)}
      style={[styles.box, value && styles.ticked]}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={26} color={value ? 'amberInk' : 'softInk'} />
      <Stack grow>
        <Text variant="strong">{t('checkIn.acknowledge')}</Text>
      </Stack>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fields: { alignItems: 'flex-start' },
  name: { flexGrow: 3, flexBasis: 160 },
  weight: { flexGrow: 1, flexBasis: 104 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.amber, backgroundColor: colors.amberWash },
}));
