// Sliders of its own for one style of wine.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ATTRIBUTES, WINE_STYLES } from '#core/catalog/vocabulary.js';
import { favoritesOf, hasOwnSliders, MIDDLE_LEVEL } from '#core/taste/palate.js';
import { isEmptyProfile } from '#core/taste/score.js';
import { Missing } from '../../components/shell/Missing';
import { BestMatch } from '../../components/taste/BestMatch';
import { LevelSlider } from '../../components/taste/LevelSlider';
import { levelName } from '../../components/taste/wording';
import { Button, ChipGroup, Failure, Loaded, Row, Screen, Stack, Text, toast } from '../../components/ui';
import { useAccountOffline } from '../../data/deviceData';
import { useEditProfile, useTasteProfile } from '../../data/palate';
import { useWinesForMe } from './useWinesForMe';

function OwnSlider({ attribute, value, usual, onChange }) {
  const { t } = useTranslation('taste');
  const asUsual = t('ownSliders.usual', { name: levelName(attribute, usual) });
  return (
    <Stack gap="none">
      <Row spread wrap>
        <Text variant="strong">{t(`attribute.${attribute}`)}</Text>
        <Text variant="caption" color="softInk">
          {asUsual}
        </Text>
      </Row>
      <LevelSlider
        attribute={attribute}
        value={value}
        resting={usual ?? MIDDLE_LEVEL}
        restingText={asUsual}
        onChange={onChange}
      />
    </Stack>
  );
}

function StyleEditor({ style, profile, onDone }) {
  const { t } = useTranslation('taste');
  const forMe = useWinesForMe();
  const offline = useAccountOffline();
  const edit = useEditProfile();
  const [own, setOwn] = useState(profile.byStyle[style] ?? {});
  const wines = useMemo(() => forMe.filter((wine) => wine.style === style), [forMe, style]);
  const favorites = useMemo(() => favoritesOf(wines), [wines]);
  const names = { wines: t(`plural.${style}`) };
  const withOwn = (levels) => ({ ...profile, byStyle: { ...profile.byStyle, [style]: levels } });

  function save(levels) {
    const isOwn = hasOwnSliders(withOwn(levels), style);
    const onSuccess = () => {
      toast(t(isOwn ? 'ownSliders.saved' : 'ownSliders.cleared', names));
      onDone();
    };
    edit.mutate({ byStyle: { [style]: isOwn ? levels : null } }, { onSuccess });
  }

  return (
    <Screen
      modal
      title={t('ownSliders.title', names)}
      footer={
        <>
          <Failure error={edit.error} />
          <Button title={t('save')} busy={edit.isPending} disabled={offline} onPress={() => save(own)} />
        </>
      }
    >
      <Text color="softInk">{t('ownSliders.note', names)}</Text>
      {favorites.length > 0 && (
        <ChipGroup
          label={t('ownSliders.presets')}
          options={favorites.map(({ varietal, levels }) => ({ value: levels, title: varietal }))}
          value={own}
          onChange={setOwn}
        />
      )}
      <BestMatch title={t('preview.edit')} profile={withOwn(own)} wines={wines} />
      <Stack>
        {ATTRIBUTES.map((attribute) => (
          <OwnSlider
            key={attribute}
            attribute={attribute}
            value={own[attribute] ?? null}
            usual={profile[attribute]}
            onChange={(level) => setOwn({ ...own, [attribute]: level })}
          />
        ))}
      </Stack>
      {hasOwnSliders(profile, style) && (
        <Button
          variant="secondary"
          title={t('ownSliders.clear')}
          disabled={offline || edit.isPending}
          onPress={() => save({})}
        />
      )}
    </Screen>
  );
}

export function StylePalateScreen({ route, navigation }) {
  const { t } = useTranslation('taste');
  const query = useTasteProfile();
  const style = route.params.id;
  if (!WINE_STYLES.includes(style) || isEmptyProfile(query.data))
    return (
      <Screen modal title={t('titles.style')}>
        <Loaded query={query}>{() => <Missing />}</Loaded>
      </Screen>
    );
  return <StyleEditor style={style} profile={query.data} onDone={() => navigation.popTo('Palate')} />;
}
