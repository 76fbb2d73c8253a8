import { useTranslation } from 'react-i18next';
import { isEmptyProfile } from '#core/taste/score.js';
import { FoldingRow, Stack, Text } from '../ui';
import { PalateChart } from './PalateChart';
import { describePalate } from './wording';

/** A palate's emblem and sentence, under an optional `title`. Holds no button, so it can fill one. */
export function PalateSummary({ profile, title }) {
  const { t } = useTranslation('taste');
  return (
    <FoldingRow gap="md" style={styles.summary}>
      <PalateChart levels={profile} width={68} />
      <Stack grow gap="none">
        {Boolean(title) && <Text variant="subheading">{title}</Text>}
        <Text color={title ? 'softInk' : 'ink'}>
          {isEmptyProfile(profile) ? t('palate.none.short') : describePalate(profile)}
        </Text>
      </Stack>
    </FoldingRow>
  );
}

const styles = { summary: { flexGrow: 1, flexShrink: 1 } };
