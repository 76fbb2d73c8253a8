// Adds a private wine, starting from any label in the route's params, or with an `id` changes one.
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WINE_STYLES } from '#core/catalog/vocabulary.js';
import { changedFields } from '#core/collections.js';
import { MAX_LABEL_LENGTH, wineLabelForm } from '#core/schemas/rating.js';
import { findVarietal } from '#core/taste/varietals.js';
import { isSameLabel, LABEL_FIELDS, labelOf, privateWine } from '#core/wine/privateWine.js';
import { LeaveGuard } from '../../components/shell/LeaveGuard';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { Button, ChipGroup, FormField, Screen, Stack, Text, toast } from '../../components/ui';
import { newPrivateWineId, usePrivateWines, useSavedRatings } from '../../data/ratings';
import { useSignedInAction } from '../account/flow';
import { GrapeField } from './GrapeField';
import { rate } from './ratingActions';

const NAME = { maxLength: MAX_LABEL_LENGTH, autoCapitalize: 'words', autoCorrect: false };

const draftOf = (label) => ({
  ...Object.fromEntries(LABEL_FIELDS.map((field) => [field, String(label[field] ?? '')])),
  style: WINE_STYLES.includes(label.style) ? label.style : null,
});

function LabelFields({ form: { control, setValue } }) {
  const { t } = useTranslation('ratings');
  const [varietal, style] = useWatch({ control, name: ['varietal', 'style'] });
  const set = (field) => (value) => setValue(field, value, { shouldDirty: true });
  return (
    <>
      <FormField
        control={control}
        name="producer"
        label={t('keep.producer')}
        problem={t('keep.producerProblem')}
        {...NAME}
      />
      <FormField
        control={control}
        name="name"
        label={t('keep.name')}
        problem={t('keep.nameProblem')}
        {...NAME}
      />
      <FormField
        control={control}
        name="vintage"
        label={t('keep.vintage')}
        hint={t('keep.vintageHint')}
        problem={t('keep.vintageProblem')}
        inputMode="numeric"
        maxLength={4}
      />
      <GrapeField control={control} onChoose={set('varietal')} {...NAME} />
      <ChipGroup
        label={t('keep.style')}
        options={WINE_STYLES.map((value) => ({ value, title: t(`style.${value}`) }))}
        value={style ?? findVarietal(varietal)?.style}
        onChange={set('style')}
      />
    </>
  );
}

function KeepWineForm({ edited, params, navigation }) {
  const { t } = useTranslation('ratings');
  const wines = usePrivateWines();
  const form = useForm({ resolver: zodResolver(wineLabelForm), defaultValues: draftOf(edited ?? params) });
  const [keptId, setKeptId] = useState(null);

  function keep(label) {
    const twin = !edited && wines.find((wine) => isSameLabel(wine, label));
    const id = (edited || twin)?.id ?? newPrivateWineId();
    // A wine that is kept twice gains what was not known of it, and loses nothing.
    const known = Object.entries(twin ? labelOf(twin) : {}).filter(([, value]) => value !== null);
    const wine = privateWine(id, { ...label, ...Object.fromEntries(known) });
    const changes = changedFields(edited || twin || {}, labelOf(wine));
    if (Object.keys(changes).length) rate(wine, { label: changes });
    if (twin) toast(t('keep.already'), { tone: 'info' });
    setKeptId(id);
  }
  const save = useSignedInAction(keep, { ready: useSavedRatings().isFetched });

  // In an effect, so that the leave guard is off by the time the screen closes.
  const goesBack = Boolean(edited) || params.then === 'back';
  useEffect(() => {
    if (!keptId) return;
    if (goesBack) navigation.goBack();
    else navigation.replace('Wine', { id: keptId });
  }, [keptId, goesBack, navigation]);

  return (
    <Screen
      modal
      title={t(edited ? 'own.edit' : 'titles.keepWine')}
      footer={
        <Button
          title={t(edited ? 'save' : 'keep.save')}
          disabled={Boolean(keptId)}
          onPress={form.handleSubmit((label) => save(label))}
        />
      }
    >
      <Stack gap="lg">
        {!edited && <Text color="softInk">{t('keep.intro')}</Text>}
        <LabelFields form={form} />
      </Stack>
      <LeaveGuard when={form.formState.isDirty && !keptId} />
    </Screen>
  );
}

export function KeepWineScreen({ route: { params = {} }, navigation }) {
  const { t } = useTranslation('ratings');
  const saved = useSavedRatings();
  const found = usePrivateWines().find(({ id }) => id === params.id);
  // The wine as the form found it, so that only what is changed here is sent.
  const [edited, setEdited] = useState(found);
  if (found && !edited) setEdited(found);
  if (params.id && !edited) return <MissingRecord modal title={t('own.edit')} query={saved} />;
  return <KeepWineForm edited={edited} params={params} navigation={navigation} />;
}
