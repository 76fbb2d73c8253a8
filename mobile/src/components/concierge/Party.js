import { useTranslation } from 'react-i18next';
import { formatMoney, joinFacts } from '../../lib/format';
import { Stack, Text } from '../ui';

/** Who is coming under one booking, and what they asked of their host. */
export function Party({ booking: { travellerName, reference, partySize, nights, amount, notes }, children }) {
  const { t } = useTranslation('concierge');
  return (
    <Stack gap="xs">
      <Stack gap="none">
        <Text variant="strong">{travellerName ?? t('traveller')}</Text>
        <Text selectable variant="caption" color="softInk">
          {joinFacts(
            reference,
            t('guests', { count: partySize }),
            nights && t('nights', { count: nights }),
            amount && formatMoney(amount),
          )}
        </Text>
      </Stack>
      {Boolean(notes) && <Text color="softInk">{t('quoted', { words: notes })}</Text>}
      {children}
    </Stack>
  );
}
