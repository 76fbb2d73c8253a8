import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../ui';
import { LevelArt } from './LevelArt';
import { LevelSlider } from './LevelSlider';

/** The answer to one question as a picture, in everyday words, and as a slider. `prompt` stands in for no answer. */
export function LevelQuestion({ attribute, value, prompt, onChange, artHeight }) {
  const { t } = useTranslation('taste');
  return (
    <Stack gap="sm">
      <Stack gap="sm" style={styles.answer}>
        <LevelArt attribute={attribute} level={value} height={artHeight} />
        <Text variant="heading" color={value === null ? 'softInk' : 'ink'} centered>
          {value === null ? prompt : t(`${attribute}.likes.${value}`)}
        </Text>
      </Stack>
      <LevelSlider attribute={attribute} value={value} onChange={onChange} />
    </Stack>
  );
}

const styles = { answer: { alignItems: 'center' } };
