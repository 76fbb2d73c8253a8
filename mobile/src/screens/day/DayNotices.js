// What keeps a day from being shown or booked, each with its way out.
import { useTranslation } from 'react-i18next';
import { changedFields } from '#core/collections.js';
import { addDays } from '#core/valley/time.js';
import { relaxInWords } from '../../components/day/wording';
import { Button, Notice, Placeholder } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { forgetDaysBefore } from '../../stores/dayDrafts';

const wordsFor = ({ relax }, wishes) => relaxInWords(relax && changedFields(wishes, relax), wishes.date);

export function NoPlan({ answer, day, onWishes }) {
  const { t } = useTranslation('day');
  const words = wordsFor(answer, day.wishes);
  const isFull = answer.reasonCode === 'dayFull';
  return (
    <Placeholder
      icon={isFull ? 'checkmark-circle-outline' : 'map-outline'}
      title={t(isFull ? 'none.full' : 'none.title')}
      message={t(`reason.${answer.reasonCode}`)}
    >
      {words ? (
        <Button title={words} onPress={() => day.relax(answer.relax)} />
      ) : (
        <Button title={t('none.nextDay')} onPress={() => day.change({ date: addDays(day.wishes.date, 1) })} />
      )}
      <Button variant="secondary" title={t('none.change')} onPress={onWishes} />
    </Placeholder>
  );
}

function Refusal({ day: { refusal, wishes, dismissRefusal } }) {
  const { t } = useTranslation('day');
  const words = refusal.retry && wordsFor(refusal, wishes);
  return (
    <Notice tone="amber" title={t('none.edit')} message={t(`reason.${refusal.reasonCode}`)}>
      {Boolean(words) && <Button compact title={words} onPress={() => refusal.retry(refusal.relax)} />}
      <Button compact variant="quiet" title={t('booking:payment.dismiss')} onPress={dismissRefusal} />
    </Notice>
  );
}

export function DayNotices({ day }) {
  const { t } = useTranslation('day');
  const offline = useOffline();
  const gone = day.plan?.stops.filter(({ slotId }) => day.gone.includes(slotId)) ?? [];
  return (
    <>
      {day.hasPassed && (
        <Notice message={t('passed')}>
          <Button
            compact
            variant="quiet"
            title={t('booking:payment.dismiss')}
            onPress={() => forgetDaysBefore(day.today)}
          />
        </Notice>
      )}
      {day.refusal && <Refusal day={day} />}
      {gone.length > 0 && !day.refusal && (
        <Notice
          tone="amber"
          title={t('gone.title', { count: gone.length })}
          message={gone.map(({ place }) => place).join('\n')}
        >
          <Button
            compact
            title={t('gone.mend', { count: gone.length })}
            busy={day.isEditing}
            disabled={offline}
            onPress={day.mend}
          />
        </Notice>
      )}
    </>
  );
}
