import { useTranslation } from 'react-i18next';
import { SPACE } from '../../theme';
import { Field, Segments } from '../ui';

/** A valley time as { time, half }: digits from a number pad, and AM or PM. */
export function TimeField({ value, onChange, ...field }) {
  const { t } = useTranslation('trip');
  return (
    <Field
      label={t('plan.time')}
      hint={t('plan.timeHint')}
      inputMode="numeric"
      maxLength={5}
      value={value.time}
      onChangeText={(time) => onChange({ ...value, time })}
      end={
        <Segments
          label={t('plan.half')}
          options={['am', 'pm'].map((half) => ({ value: half, title: t(`plan.${half}`) }))}
          value={value.half}
          onChange={(half) => onChange({ ...value, half })}
          style={styles.halves}
        />
      }
      {...field}
    />
  );
}

const styles = { halves: { marginRight: 1 - SPACE.md } };
