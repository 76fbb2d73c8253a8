import { useTranslation } from 'react-i18next';
import { formatMoney, joinFacts } from '../../lib/format';
import { Stack, Text } from '../ui';

/** Who is coming under one booking, and what they asked of their host. */
export function Party({ booking: { travellerName, partySize, nights, amount, notes }, children }) {
  const { t } = useTranslation('concierge');
  return (
    <Stack gap="xs">
      <Text>
        {joinFacts(
          travellerName ?? t('traveller'),
          t('guests', { count: partySize }),
          nights && t('nights', { count: nights }),
          amount && formatMoney(amount),
        )}
      </Text>
      {Boolean(notes) && <Text color="softInk">{t('quoted', { words: notes })}</Text>}
      {children}
    </Stack>
  );
}
