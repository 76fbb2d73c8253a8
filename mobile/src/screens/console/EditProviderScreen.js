import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AMENITIES, PRICE_TIERS, PROVIDER_TYPES, TASTING_TYPES } from '#core/catalog/vocabulary.js';
import { ClosedDatesPart } from '../../components/console/ClosedDatesPart';
import { Check, Choice, Entry, FormPart } from '../../components/console/fields';
import { RecordTable } from '../../components/console/RecordTable';
import { Button, Loaded, Section, Text } from '../../components/ui';
import { formatTier } from '../../lib/format';
import { AddressPart } from './AddressPart';
import { AffectedBookings } from './AffectedBookings';
import { EditorFrame, OpenedRecord } from './EditorFrame';
import { PhotosPart } from './PhotosPart';
import { useRecord } from '../../data/console';
import { NEW, useOpenEditor } from './records';
import { useRecordEditor } from './useRecordEditor';

function Belongings({ kind, providerId }) {
  const { t } = useTranslation('console');
  const openEditor = useOpenEditor();
  const provider = useRecord('providers', providerId);
  return (
    <Section
      title={t(`section.${kind}`)}
      action={
        <Button
          compact
          variant="secondary"
          icon="add"
          title={t(`new.${kind}`)}
          onPress={() => openEditor(kind, NEW, { providerId })}
        />
      }
    >
      <Loaded query={provider}>
        {({ [kind]: rows }) =>
          rows.length ? (
            <RecordTable
              narrow
              ofOneProvider
              kind={kind}
              rows={rows}
              onOpen={({ id }) => openEditor(kind, id)}
            />
          ) : (
            <Text color="softInk">{t(`none.${kind}`)}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}

function ProviderEditor({ opened = {} }) {
  const { t } = useTranslation('console');
  const editor = useRecordEditor('providers', opened);
  const { record } = editor;
  const isWinery = useWatch({ control: editor.form.control, name: 'type' }) === 'winery';
  const belongings = record.id && (
    <>
      <Belongings kind="offerings" providerId={record.id} />
      {isWinery && <Belongings kind="wines" providerId={record.id} />}
    </>
  );

  return (
    <EditorFrame
      editor={editor}
      title={record.name}
      subtitle={record.id && t(`type.${record.type}`)}
      aside={belongings}
      notice={<AffectedBookings editor={editor} />}
    >
      <FormPart title={t('part.about')}>
        {!record.id && <Choice name="type" values={PROVIDER_TYPES} titleOf={(type) => t(`type.${type}`)} />}
        <Entry name="name" />
        <Entry name="description" multiline />
        <Entry name="phone" inputMode="tel" />
        <Entry name="email" inputMode="email" autoCapitalize="none" autoCorrect={false} />
        <Entry name="website" inputMode="url" autoCapitalize="none" autoCorrect={false} />
        <Check name="isPartner" />
      </FormPart>
      <AddressPart />
      <FormPart title={t('part.visit')}>
        <Choice
          name="priceTier"
          values={[null, ...PRICE_TIERS]}
          titleOf={(tier) => formatTier(tier) ?? t('unknown')}
        />
        {isWinery && (
          <Choice
            multiple
            name="tastingTypes"
            values={TASTING_TYPES}
            titleOf={(type) => t(`tastingType.${type}`)}
          />
        )}
        <Choice multiple name="amenities" values={AMENITIES} titleOf={(amenity) => t(`amenity.${amenity}`)} />
      </FormPart>
      <ClosedDatesPart about={t('closed.provider')} />
      <PhotosPart />
    </EditorFrame>
  );
}

export const EditProviderScreen = ({ route }) => (
  <OpenedRecord kind="providers" id={route.params.id}>
    {(record) => <ProviderEditor opened={record} />}
  </OpenedRecord>
);
