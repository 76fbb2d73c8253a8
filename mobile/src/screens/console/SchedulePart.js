import { Info } from 'luxon';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVERY_DAY } from '#core/catalog/vocabulary.js';
import { SPACE } from '../../theme';
import { Button, Card, Row, Section } from '../../components/ui';
import { Choice, Entry, Note, NumberEntry } from '../../components/console/fields';
import { readTimes, timesAsText } from './drafts';

/** Says how the typed times are read, so that a morning is not taken for an evening. */
function TimesEntry({ name, inRooms }) {
  const { t } = useTranslation('console');
  const typed = useWatch({ name }) ?? '';
  const times = timesAsText(readTimes(typed));
  return (
    <Entry
      name={name}
      autoCorrect={false}
      autoCapitalize="none"
      {...(inRooms && { label: t('schedule.checkIn'), hint: undefined })}
      {...(times && times !== typed && { hint: t('schedule.readAs', { times }) })}
    />
  );
}

/** The offering's slot templates. `blank` is what a new one starts as; `inRooms` words capacity for a stay. */
export function SchedulePart({ blank, inRooms }) {
  const { t, i18n } = useTranslation('console');
  const { fields: templates, append, remove } = useFieldArray({ name: 'slotTemplates' });
  const error = useFormState().errors.slotTemplates;
  const weekdays = Info.weekdays('short', { locale: i18n.language });

  return (
    <Section title={t('field.slotTemplates.label')} subtitle={t('schedule.about')}>
      {templates.map(({ id }, index) => (
        <Card
          key={id}
          role="group"
          aria-label={t('schedule.name', { number: index + 1 })}
          style={styles.template}
        >
          <Choice
            multiple
            name={`slotTemplates.${index}.days`}
            values={EVERY_DAY}
            titleOf={(day) => weekdays[day - 1]}
          />
          <TimesEntry name={`slotTemplates.${index}.times`} inRooms={inRooms} />
          <NumberEntry
            name={`slotTemplates.${index}.capacity`}
            hint={t(inRooms ? 'schedule.rooms' : 'schedule.guests')}
          />
          <Button
            compact
            variant="quiet"
            title={t('schedule.remove')}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </Card>
      ))}
      <Note
        error={error?.root ?? (error?.type && error)}
        problem={t('schedule.clash')}
        hint={!templates.length && t('schedule.none')}
      />
      <Row>
        <Button
          compact
          variant="secondary"
          icon="add"
          title={t('schedule.add')}
          onPress={() => append(blank)}
        />
      </Row>
    </Section>
  );
}

const styles = { template: { gap: SPACE.lg, paddingBottom: SPACE.sm }, remove: { alignSelf: 'flex-end' } };
