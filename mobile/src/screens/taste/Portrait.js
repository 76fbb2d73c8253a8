import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ATTRIBUTES, WINE_STYLES } from '#core/catalog/vocabulary.js';
import { hasOwnSliders, meanLevels, profileFor, scoredBy } from '#core/taste/palate.js';
import { Legend } from '../../components/taste/AnswerRow';
import { PalateChart } from '../../components/taste/PalateChart';
import { levelName, palateSentences } from '../../components/taste/wording';
import { Card, ChipGroup, Stack, Text } from '../../components/ui';

/** A palate in words and as a shape, under that of the wines `loved`. A style with its own sliders has its own shape. */
export function Portrait({ profile, loved, saidLabel }) {
  const { t } = useTranslation('taste');
  const [picked, setPicked] = useState(null);
  const ownStyles = WINE_STYLES.filter((style) => hasOwnSliders(profile, style));
  const style = ownStyles.includes(picked) ? picked : null;
  const levels = style ? profileFor(profile, style) : profile;
  const wines = scoredBy(profile, style, loved);
  const [headline, ...more] = palateSentences(profile);
  const spoken = ATTRIBUTES.map((attribute) =>
    t('palate.chartLevel', {
      attribute: t(`attribute.${attribute}`),
      name: levelName(attribute, levels[attribute]),
    }),
  );
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" centered>
          {headline}
        </Text>
        {more.map((sentence) => (
          <Text key={sentence} variant="strong" color="softInk" centered>
            {sentence}
          </Text>
        ))}
      </Stack>
      {ownStyles.length > 0 && (
        <Stack style={styles.choice}>
          <ChipGroup
            hideLabel
            label={t('palate.chartFor')}
            options={[null, ...ownStyles].map((value) => ({
              value,
              title: t(value ? `style.${value}` : 'palate.usual'),
            }))}
            value={style}
            onChange={setPicked}
          />
        </Stack>
      )}
      <PalateChart
        levels={levels}
        shown={meanLevels(wines)}
        width={340}
        label={t('palate.chart', { levels: spoken.join(' ') })}
      />
      {wines.length > 0 ? (
        <Legend lovedCount={wines.length} saidLabel={saidLabel} />
      ) : (
        <Text variant="caption" color="softInk" centered>
          {t('palate.noneShown')}
        </Text>
      )}
    </Card>
  );
}

const styles = { choice: { alignSelf: 'center', maxWidth: '100%' } };
