import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { byId } from '#core/collections.js';
import { PRICE_UNITS, TASTING_TYPES } from '#core/catalog/vocabulary.js';
import { Beside, Check, Choice, Entry, FormPart, NumberEntry } from '../../components/console/fields';
import { SchedulePart } from '../../components/console/SchedulePart';
import { Failure, Notice } from '../../components/ui';
import { formatMoment } from '../../lib/format';
import { BLANK_FLIGHT, BLANK_TEMPLATE } from './drafts';
import { EditorFrame, OpenedRecord } from './EditorFrame';
import { ProviderChooser } from './ProviderChooser';
import { useRecord } from './records';
import { useRecordEditor } from './useRecordEditor';

const MOST_SLOTS_NAMED = 3;

function Overbooked({ slots }) {
  const { t } = useTranslation('console');
  if (!slots.length) return null;
  const lines = slots
    .slice(0, MOST_SLOTS_NAMED)
    .map(({ start, booked }) => t('overbooked.slot', { when: formatMoment(start), booked }));
  return (
    <Notice
      tone="amber"
      title={t('overbooked.title', { count: slots.length })}
      message={[t('overbooked.message'), ...lines].join('\n')}
    />
  );
}

function TastingPart({ wines }) {
  const { t } = useTranslation('console');
  const poured = useWatch({ name: 'wineIds' });
  const offered = byId(wines.filter(({ id, state }) => state === 'live' || poured.includes(id)));
  return (
    <FormPart title={t('part.tasting')}>
      <Choice
        name="tastingType"
        values={[...TASTING_TYPES, null]}
        titleOf={(type) => t(type ? `tastingType.${type}` : 'notATasting')}
      />
      <Choice
        multiple
        name="wineIds"
        values={[...offered.keys()]}
        titleOf={(id) => offered.get(id).name}
        {...(!offered.size && { hint: t('none.wines') })}
      />
    </FormPart>
  );
}

function FlightPart() {
  const { t } = useTranslation('console');
  return (
    <FormPart title={t('field.balloon.label')}>
      <Entry name="balloon.launchSite" />
      <NumberEntry name="balloon.meetMinutesBefore" />
      <Entry name="balloon.weightGuidance" multiline />
      <Entry name="balloon.clothingGuidance" multiline />
      <Entry name="balloon.safetySheet" multiline inputStyle={styles.sheet} />
    </FormPart>
  );
}

function OfferingEditor({ opened }) {
  const { t } = useTranslation('console');
  const editor = useRecordEditor('offerings', opened);
  const { form, record } = editor;
  const [providerId, exclusive, priceUnit, balloon] = useWatch({
    control: form.control,
    name: ['providerId', 'exclusive', 'priceUnit', 'balloon'],
  });
  const { data, error } = useRecord('providers', providerId);
  const provider = data?.record;
  const type = provider?.type;

  // Choosing a provider of another type takes away what only the earlier type can have.
  useEffect(() => {
    if (!type) return;
    form.setValue('balloon', type === 'balloon' ? (form.getValues('balloon') ?? BLANK_FLIGHT) : null);
    if (type !== 'lodging' && form.getValues('priceUnit') === 'night') form.setValue('priceUnit', 'person');
  }, [form, type]);

  return (
    <EditorFrame
      editor={editor}
      title={record.title}
      subtitle={provider?.name}
      notice={<Overbooked slots={editor.overbookedSlots} />}
    >
      <Failure error={error} />
      <FormPart title={t('part.about')}>
        {!record.id && !opened.providerId && <ProviderChooser name="providerId" />}
        <Entry name="title" />
        <Entry name="description" multiline />
        <Check
          name="exclusive"
          disabled={!provider?.isPartner && !exclusive}
          {...(!provider?.isPartner && { hint: t('field.exclusive.partnersOnly') })}
        />
      </FormPart>
      <FormPart title={t('part.terms')} subtitle={record.id && t('part.termsAbout')}>
        <Beside>
          <Entry name="price" inputMode="decimal" />
          <Choice
            name="priceUnit"
            values={PRICE_UNITS.filter((unit) => unit !== 'night' || type === 'lodging')}
            titleOf={(unit) => t(`unit.${unit}`)}
          />
        </Beside>
        <Beside>
          <NumberEntry name="maxParty" />
          <NumberEntry name="durationMin" />
          <NumberEntry name="cancelHours" />
        </Beside>
        <Check name="instantBook" />
      </FormPart>
      {type === 'winery' && <TastingPart wines={data.wines} />}
      {balloon && <FlightPart />}
      <SchedulePart blank={BLANK_TEMPLATE} inRooms={priceUnit === 'night'} />
    </EditorFrame>
  );
}

export const EditOfferingScreen = ({ route: { params } }) => (
  <OpenedRecord kind="offerings" id={params.id}>
    {(record) => <OfferingEditor opened={record ?? { providerId: params.providerId }} />}
  </OpenedRecord>
);

const styles = { sheet: { minHeight: 220 } };
