// Adds or changes a personal plan. A booking's item has only its notes to change.
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HORIZON_DAYS } from '#core/booking/schedule.js';
import { MAX_NOTES, MAX_PLACE, MAX_TITLE, notesForm, planForm } from '#core/schemas/trip.js';
import { toClockFace } from '#core/trip/clockFace.js';
import { firstDayOf } from '#core/trip/planning.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { LeaveGuard } from '../../components/shell/LeaveGuard';
import { TimeField } from '../../components/trip/TimeField';
import {
  Button,
  ConfirmDialog,
  DatePicker,
  Failure,
  FormField,
  Screen,
  Stack,
  toast,
} from '../../components/ui';
import { serverNow } from '../../lib/clock';
import { useOffline } from '../../stores/connection';
import { useItinerary } from '../../data/trip';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { useClearOnEdit } from './useClearOnEdit';
import { useRemovePlan, useSavePlan } from '../../data/plans';

function PlanFields({ control, firstDate }) {
  const { t } = useTranslation('trip');
  const today = valleyDate(serverNow());
  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('plan.title')}
        placeholder={t('plan.titleExample')}
        problem={t('plan.titleProblem')}
        maxLength={MAX_TITLE}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DatePicker
            label={t('plan.date')}
            value={field.value}
            first={firstDate < today ? firstDate : today}
            last={addDays(today, HORIZON_DAYS)}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="start"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TimeField
            ref={ref}
            value={value}
            onChange={onChange}
            error={fieldState.error && t('plan.timeProblem')}
          />
        )}
      />
      <FormField control={control} name="place" label={t('plan.place')} maxLength={MAX_PLACE} />
    </>
  );
}

function PlanForm({ item, usualDate, navigation }) {
  const { t } = useTranslation('trip');
  const offline = useOffline();
  const [removing, setRemoving] = useState(false);
  const isBooking = Boolean(item?.bookingId);
  const date = item?.date ?? usualDate;
  const form = useForm({
    resolver: zodResolver(isBooking ? notesForm : planForm),
    defaultValues: {
      title: item?.title ?? '',
      date,
      start: item ? toClockFace(item.start) : { time: '', half: 'pm' },
      place: item?.place ?? '',
      notes: item?.notes ?? '',
    },
  });
  const { control, handleSubmit, formState } = form;

  const [opened] = useState(item);
  const save = useSavePlan(opened, { onSuccess: () => toast(t('plan.saved')) });
  useClearOnEdit(form, save);
  const remove = useRemovePlan({ onSuccess: () => toast(t('plan.removed')) });

  // In an effect, so that the leave guard is off by the time the screen closes.
  const isDone = save.isSuccess || remove.isSuccess;
  useEffect(() => {
    if (!isDone) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Trip' });
  }, [isDone, navigation]);

  return (
    <Screen
      modal
      title={isBooking ? t('booking.myNotes') : t(item ? 'titles.plan' : 'plan.add')}
      subtitle={isBooking && item.title}
      footer={
        <>
          <Failure error={save.error} />
          <Button
            title={t('save')}
            busy={save.isPending}
            disabled={offline}
            onPress={handleSubmit((fields) => save.mutate(fields))}
          />
        </>
      }
    >
      <Stack gap="lg">
        {!isBooking && <PlanFields control={control} firstDate={date} />}
        <FormField
          multiline
          control={control}
          name="notes"
          label={t('plan.notes')}
          hint={t('plan.notesHint')}
          maxLength={MAX_NOTES}
        />
        {item && !isBooking && (
          <Button
            variant="danger"
            title={t('plan.remove')}
            disabled={offline}
            onPress={() => {
              remove.reset();
              setRemoving(true);
            }}
          />
        )}
      </Stack>
      <ConfirmDialog
        danger
        visible={removing}
        title={t('plan.removeQuestion', { title: item?.title })}
        confirmTitle={t('remove')}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(item.id)}
        onClose={() => setRemoving(false)}
      />
      <LeaveGuard when={formState.isDirty && !isDone} />
    </Screen>
  );
}

export function PlanScreen({ navigation, route }) {
  const { t } = useTranslation('trip');
  const itinerary = useItinerary();
  const id = route.params?.id;
  const items = itinerary.data ?? [];

  // Held once found, so that the form outlives the removal of its item for as long as it takes to close.
  const [item, setItem] = useState(null);
  const listed = items.find((candidate) => candidate.id === id);
  if (listed && listed !== item) setItem(listed);
  if (id && !item) return <MissingRecord modal title={t('titles.plan')} query={itinerary} />;

  // Someone planning from home means the trip's first day, not today.
  const usualDate = firstDayOf(items, serverNow()) ?? valleyDate(serverNow());
  return <PlanForm key={id} navigation={navigation} item={item} usualDate={usualDate} />;
}
