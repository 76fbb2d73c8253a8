// One provider's slots on a day, with their parties, and closing or canceling them.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isConfirmed, isRequest } from '#core/booking/states.js';
import { isUsedUp } from '#core/booking/unused.js';
import { isFlight } from '#core/trip/balloon.js';
import { Party } from '../../components/concierge/Party';
import { passengerLines } from '../../components/trip/flight';
import { Button, Card, Failure, FoldingRow, Loaded, Row, Stack, Tag, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { formatDate, formatMoment, formatTime, joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { SPACE, themedStyles } from '../../theme';
import { CancelDialog } from './CancelDialog';
import { WriteButton } from './WriteButton';
import { useProviderSlots, useToggleSlot } from '../../data/desk';

function PartyStatus({ booking, isOver }) {
  const { t } = useTranslation('concierge');
  if (isRequest(booking)) return <Tag tone="amber" icon="time-outline" title={t('party.requested')} />;
  if (isOver) return <Tag title={t('party.over')} />;
  if (!isFlight(booking)) return null;
  if (!booking.checkIn) return <Tag tone="amber" title={t('notCheckedIn')} />;
  return (
    <>
      <Tag tone="success" icon="checkmark" title={t('trip:checkIn.done')} />
      <Text variant="caption" color="softInk">
        {passengerLines(booking.checkIn)}
      </Text>
    </>
  );
}

function SlotParty({ booking, slot, onCancel }) {
  const { t } = useTranslation('concierge');
  const styles = useStyles();
  const offline = useOffline();
  const isOver = isUsedUp(booking, useNow());
  const { id, reference, start } = booking;
  return (
    <Stack gap="none" role="group" aria-label={reference} style={styles.party}>
      <Party booking={booking}>
        {start !== slot.start && (
          <Text variant="caption" color="softInk">
            {t(slot.isNight ? 'party.checkIn' : 'party.bookedFor', { moment: formatMoment(start) })}
          </Text>
        )}
        <PartyStatus booking={booking} isOver={isOver} />
      </Party>
      <Row wrap gap="none" style={styles.actions}>
        <WriteButton booking={booking} />
        {isConfirmed(booking) && !isOver && (
          <Button
            compact
            variant="quiet"
            title={t('callOff.button_booking')}
            disabled={offline}
            onPress={() => onCancel({ kind: 'booking', id, name: reference })}
          />
        )}
      </Row>
    </Stack>
  );
}

function Slot({ slot, date, onCancel }) {
  const { t } = useTranslation('concierge');
  const { title, start, isNight, booked, capacity, closedBy, saleEnded, bookings } = slot;
  const now = useNow();
  const toggle = useToggleSlot(slot.id);
  const disabled = useOffline() || toggle.isPending;
  const when = isNight ? t('slot.night', { date: formatDate(date) }) : formatTime(start);
  const action = closedBy ? 'reopen' : 'close';
  const canToggle = !saleEnded && closedBy !== 'date';
  const canCancel = bookings.some((booking) => !isUsedUp(booking, now));
  const cancel = () =>
    onCancel({ kind: 'slot', id: slot.id, name: joinFacts(title, isNight ? when : formatMoment(start)) });

  return (
    <Card role="group" aria-label={joinFacts(title, when)}>
      <Stack gap="none">
        <Text variant="label" color="amberInk" tabular>
          {when}
        </Text>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="softInk">
          {t(isNight ? 'slot.rooms' : 'slot.seats', { booked, count: capacity })}
        </Text>
      </Stack>
      {closedBy && <Tag tone="danger" title={t(`slot.closed_${closedBy}`)} />}
      <Failure error={toggle.error} />
      {(canToggle || canCancel) && (
        <Row wrap>
          {canToggle && (
            <Button
              compact
              variant="secondary"
              title={t(`slot.${action}`)}
              busy={toggle.isPending}
              disabled={disabled}
              onPress={() => toggle.mutate(action)}
            />
          )}
          {canCancel && (
            <Button
              compact
              variant="secondary"
              title={t('callOff.button_slot')}
              disabled={disabled}
              onPress={cancel}
            />
          )}
        </Row>
      )}
      {bookings.map((booking) => (
        <SlotParty key={booking.id} booking={booking} slot={slot} onCancel={onCancel} />
      ))}
    </Card>
  );
}

export function ProviderDay({ provider: { id: providerId, name, phone }, date, onBack }) {
  const { t } = useTranslation('concierge');
  // Kept here, so that the dialog outlives a party that goes while it is open.
  const [cancelling, setCancelling] = useState(null);
  const query = useProviderSlots(providerId, date);
  return (
    <>
      <FoldingRow>
        <Stack grow gap="none">
          <Text variant="subheading" level={3}>
            {name}
          </Text>
          {Boolean(phone) && (
            <Text selectable variant="caption" color="softInk">
              {phone}
            </Text>
          )}
        </Stack>
        <Button compact variant="quiet" icon="chevron-back" title={t('allProviders')} onPress={onBack} />
      </FoldingRow>
      <Loaded query={query} shape="row">
        {({ slots }) =>
          slots.length ? (
            slots.map((slot) => <Slot key={slot.id} slot={slot} date={date} onCancel={setCancelling} />)
          ) : (
            <Text color="softInk">{t('noSlots')}</Text>
          )
        }
      </Loaded>
      {cancelling && <CancelDialog {...cancelling} onClose={() => setCancelling(null)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  party: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.line },
  actions: { marginHorizontal: -SPACE.md, marginBottom: -SPACE.sm },
}));
