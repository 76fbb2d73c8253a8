// The guide's three questions. One tap answers each.
import { useTranslation } from 'react-i18next';
import { FOODS, MOODS, OCCASIONS } from '#core/guide/rules.js';
import { WineArt } from '../../components/catalog/WineArt';
import { RowCard, Section, Stack } from '../../components/ui';
import { GuideTiles } from '../../components/wine/GuideTiles';

const ICONS = {
  steak: 'flame-outline',
  poultry: 'restaurant-outline',
  seafood: 'fish-outline',
  pasta: 'pizza-outline',
  spicy: 'thermometer-outline',
  vegetables: 'leaf-outline',
  cheese: 'pie-chart-outline',
  dessert: 'ice-cream-outline',
  celebration: 'sparkles-outline',
  picnic: 'sunny-outline',
  fireside: 'moon-outline',
  gift: 'gift-outline',
  familiar: 'heart-outline',
  adventurous: 'compass-outline',
};

export function PurposeQuestion({ onAnswer }) {
  const { t } = useTranslation('guide');
  return Object.entries({ food: FOODS, occasion: OCCASIONS }).map(([group, purposes]) => (
    <Section key={group} minor title={t(`${group}`)}>
      <GuideTiles
        options={Object.keys(purposes).map((value) => ({
          value,
          icon: ICONS[value],
          title: t(`purposes.${value}.title`),
        }))}
        onChoose={onAnswer}
      />
    </Section>
  ));
}

export function StyleQuestion({ purpose, styles, onAnswer }) {
  const { t } = useTranslation('guide');
  return (
    <Stack gap="sm">
      {styles.map((style) => (
        <RowCard
          key={style}
          picture={<WineArt wine={{ style, producer: style }} />}
          title={t(`style.${style}`)}
          caption={t(`purposes.${purpose}.${style}`)}
          onPress={() => onAnswer(style)}
        />
      ))}
      <RowCard
        icon="shuffle-outline"
        title={t('anyStyle')}
        caption={t('anyStyleHint')}
        onPress={() => onAnswer(null)}
      />
    </Stack>
  );
}

export function MoodQuestion({ onAnswer }) {
  const { t } = useTranslation('guide');
  return (
    <Stack gap="sm">
      {MOODS.map((mood) => (
        <RowCard
          key={mood}
          icon={ICONS[mood]}
          title={t(`moods.${mood}.title`)}
          caption={t(`moods.${mood}.hint`)}
          onPress={() => onAnswer(mood)}
        />
      ))}
    </Stack>
  );
}
