import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { ATTRIBUTES, WINE_STYLES } from '#core/catalog/vocabulary.js';
import { completeWine } from '#core/taste/varietals.js';
import { Beside, Choice, Entry, FormPart, NumberEntry } from '../../components/console/fields';
import { EditorFrame, OpenedRecord } from './EditorFrame';
import { ProviderChooser } from './ProviderChooser';
import { useRecord } from '../../data/console';
import { useRecordEditor } from './useRecordEditor';

const LEVELS = [1, 2, 3, 4, 5, null];

function TastePart() {
  const { t } = useTranslation('console');
  const [varietal, style] = useWatch({ name: ['varietal', 'style'] });
  const typical = completeWine({ varietal, style });
  const unsetTitle = (attribute) =>
    typical[attribute] ? t('typical', { level: typical[attribute] }) : t('unknown');
  return (
    <FormPart title={t('part.taste')} subtitle={t('part.tasteAbout')}>
      {ATTRIBUTES.map((attribute) => (
        <Choice
          key={attribute}
          name={attribute}
          values={LEVELS}
          titleOf={(level) => (level ? String(level) : unsetTitle(attribute))}
        />
      ))}
      <Entry name="tastingNotes" multiline />
    </FormPart>
  );
}

function WineEditor({ opened }) {
  const { t } = useTranslation('console');
  const editor = useRecordEditor('wines', opened);
  const { form, record } = editor;
  const wineryName = useRecord('providers', useWatch({ control: form.control, name: 'wineryId' })).data
    ?.record.name;

  // A winery is nearly always the producer of its own wines.
  useEffect(() => {
    if (wineryName && !form.getValues('producer')) form.resetField('producer', { defaultValue: wineryName });
  }, [form, wineryName]);

  return (
    <EditorFrame editor={editor} title={record.id && wineTitle(record)} subtitle={record.producer}>
      <FormPart title={t('part.label')}>
        <ProviderChooser name="wineryId" type="winery" />
        <Entry name="producer" />
        <Entry name="name" />
        <Beside>
          <Entry name="varietal" />
          <NumberEntry name="vintage" />
        </Beside>
        <Choice name="style" values={WINE_STYLES} titleOf={(style) => t(`style.${style}`)} />
      </FormPart>
      <TastePart />
    </EditorFrame>
  );
}

export const EditWineScreen = ({ route: { params } }) => (
  <OpenedRecord kind="wines" id={params.id}>
    {(record) => <WineEditor opened={record ?? { wineryId: params.providerId }} />}
  </OpenedRecord>
);
