import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Row, Stack, Text } from '../ui';

const BOXES = [
  { part: 'month', digits: 2, flex: 2, highestFirstDigit: 1 },
  { part: 'day', digits: 2, flex: 2, highestFirstDigit: 3 },
  { part: 'year', digits: 4, flex: 3, highestFirstDigit: 9 },
];

const partsOf = (date) => {
  const [year = '', month = '', day = ''] = date.split('-');
  return { year, month, day };
};
const dateOf = ({ year, month, day }) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

/** Three boxes that move on by themselves, reported as one YYYY-MM-DD text. */
export function BirthDateBoxes({ value, onChange, wrong, onSubmit }) {
  const { t } = useTranslation('account', { keyPrefix: 'details' });
  const [parts, setParts] = useState(() => partsOf(value));
  const inputs = useRef([]);

  const type =
    ({ part, digits, highestFirstDigit }, at) =>
    (text) => {
      const typed = text.replace(/\D/g, '');
      const next = { ...parts, [part]: typed };
      setParts(next);
      onChange(dateOf(next));
      if (typed.length === digits || typed[0] > highestFirstDigit) inputs.current[at + 1]?.focus();
    };

  return (
    <Stack gap="xs" role="group" aria-label={t('birthDate')}>
      <Text variant="label" color="softInk">
        {t('birthDate')}
      </Text>
      <Row>
        {BOXES.map((box, index) => (
          <Field
            key={box.part}
            ref={(input) => void (inputs.current[index] = input)}
            label={t(box.part)}
            hideLabel
            placeholder={t(`${box.part}Mask`)}
            inputMode="numeric"
            maxLength={box.digits}
            value={parts[box.part]}
            onChangeText={type(box, index)}
            onSubmitEditing={onSubmit}
            style={{ flex: box.flex }}
            inputStyle={styles.digits}
          />
        ))}
      </Row>
      <Text variant="caption" color={wrong ? 'dangerInk' : 'faintInk'} aria-live="polite">
        {t(wrong ? 'birthProblem' : 'birthHint')}
      </Text>
    </Stack>
  );
}

const styles = { digits: { textAlign: 'center' } };
