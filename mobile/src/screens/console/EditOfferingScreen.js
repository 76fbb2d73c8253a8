import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isStay, USUAL_CHECK_IN } from '#core/booking/terms.js';
import { byId } from '#core/collections.js';
import { PRICE_UNITS, TASTING_TYPES } from '#core/catalog/vocabulary.js';
import { usualPriceUnit } from '#core/schemas/catalog.js';
import { ClosedDatesPart } from '../../components/console/ClosedDatesPart';
import { Beside, Check, Choice, Entry, FormPart, NumberEntry } from '../../components/console/fields';
import { Failure, Notice } from '../../components/ui';
import { formatMoment } from '../../lib/format';
import { AffectedBookings } from './AffectedBookings';
import { BLANK_FLIGHT, BLANK_TEMPLATE, timesAsText } from './drafts';
import { EditorFrame, OpenedRecord } from './EditorFrame';
import { ProviderChooser } from './ProviderChooser';
import { useRecord } from '../../data/console';
import { SchedulePart } from './SchedulePart';
import { useRecordEditor } from './useRecordEditor';

const MAX_SLOTS_NAMED = 3;
const BLANK_NIGHT = { ...BLANK_TEMPLATE, times: timesAsText([USUAL_CHECK_IN]) };

function Overbooked({ slots }) {
  const { t } = useTranslation('console');
  if (!slots.length) return null;
  const lines = slots
    .slice(0, MAX_SLOTS_NAMED)
    .map(({ start, booked }) => t('overbooked.slot', { when: formatMoment(start), booked }));
  return (
    <Notice
      tone="amber"
      title={t('overbooked.title', { count: slots.length })}
      message={[t('overbooked.message'), ...lines].join('\n')}
    />
  );
}

/** The wines that the saved offering pours are listed too, so that another winery's can be taken off. */
function TastingPart({ wines, offeringId }) {
  const { t } = useTranslation('console');
  const poured = useWatch({ name: 'wineIds' });
  const saved = useRecord('offerings', offeringId).data?.wines ?? [];
  const offered = byId([
    ...wines.filter(({ id, state }) => state === 'live' || poured.includes(id)),
    ...saved,
  ]);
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

/** Takes away what only an earlier choice of provider could have, and sets what this one usually has. */
function startFor(form, provider) {
  const { type } = provider;
  form.setValue('wineIds', []);
  form.setValue('balloon', type === 'balloon' ? (form.getValues('balloon') ?? BLANK_FLIGHT) : null);
  if (type !== 'winery') form.setValue('tastingType', null);
  if (!provider.isPartner) form.setValue('exclusive', false);
  if (type === 'lodging' || isStay(form.getValues())) form.setValue('priceUnit', usualPriceUnit(provider));
  if (type === 'lodging' && form.getValues('slotTemplates.0.times') === '')
    form.setValue('slotTemplates.0.times', BLANK_NIGHT.times);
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

  const stay = isStay({ priceUnit });

  const startedFor = useRef(record.id && providerId);
  useEffect(() => {
    if (!provider || startedFor.current === provider.id) return;
    startedFor.current = provider.id;
    startFor(form, provider);
  }, [form, provider]);

  return (
    <EditorFrame
      editor={editor}
      title={record.title}
      subtitle={provider?.name}
      notice={
        <>
          <Overbooked slots={editor.overbookedSlots} />
          <AffectedBookings editor={editor} />
        </>
      }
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
          {stay ? (
            <Entry key="checkOut" name="checkOut" autoCorrect={false} autoCapitalize="none" />
          ) : (
            <NumberEntry key="durationMin" name="durationMin" />
          )}
          <NumberEntry name="cancelHours" />
        </Beside>
        <Check name="instantBook" />
        <Check name="private" />
      </FormPart>
      {type === 'winery' && <TastingPart wines={data.wines} offeringId={record.id} />}
      {balloon && <FlightPart />}
      <SchedulePart blank={stay ? BLANK_NIGHT : BLANK_TEMPLATE} inRooms={stay} />
      <ClosedDatesPart about={t('closed.offering')} />
    </EditorFrame>
  );
}

export const EditOfferingScreen = ({ route: { params } }) => (
  <OpenedRecord kind="offerings" id={params.id}>
    {(record) => <OfferingEditor opened={record ?? { providerId: params.providerId }} />}
  </OpenedRecord>
);

const styles = { sheet: { minHeight: 220 } };
