import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bestFit } from '#core/taste/palate.js';
import { WineCard } from '../catalog/cards';
import { RowCard, Stack, Text } from '../ui';
import { Arriving } from './Arriving';

/** The one of `wines` that best fits a profile which is still being decided. */
export function BestMatch({ title, profile, wines }) {
  const { t } = useTranslation('taste');
  const best = useMemo(() => bestFit(profile, wines ?? []), [profile, wines]);
  if (!wines?.length) return null;
  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <Text variant="eyebrow" color="claretInk" aria-hidden>
        {title}
      </Text>
      <View aria-live="polite">
        <Arriving cue={best?.wine.id}>
          {best ? (
            <WineCard {...best} onPress={undefined} />
          ) : (
            <RowCard
              icon="wine-outline"
              title={t('preview.none.title')}
              caption={t('preview.none.message')}
            />
          )}
        </Arriving>
      </View>
    </Stack>
  );
}
