import { formatMoment, joinFacts } from '../../lib/format';
import { Stack, Text } from '../ui';

/** When and where a booking is, with the number that the desk would call. */
export function SlotHeading({ booking: { start, title, providerName, phone } }) {
  return (
    <Stack gap="none">
      <Text variant="label" color="amberInk" tabular>
        {formatMoment(start)}
      </Text>
      <Text variant="subheading">{title}</Text>
      <Text selectable variant="caption" color="softInk">
        {joinFacts(providerName, phone)}
      </Text>
    </Stack>
  );
}
