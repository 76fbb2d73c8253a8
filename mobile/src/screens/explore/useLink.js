// The explorer keeps its state in its route's params, so that it survives going back and can be shared.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { NO_FILTERS, readFilters, readView, writeParams } from '#core/explore/link.js';
import { onDay } from '#core/explore/tastingFilters.js';
import { useToday } from '../../lib/useToday';
import { useVisit } from '../../stores/visit';

const FILTER_NAMES = Object.keys(NO_FILTERS);

// A tasting and time brought back from a winery's page last until another winery or filter is chosen.
const NOT_CHOSEN = { tasting: undefined, time: undefined };
const endsChoice = (name) => name === 'winery' || FILTER_NAMES.includes(name);

/** { filters, today }, the parts of `readView`, and `change`, which takes any of those parts and any filters. */
export function useLink() {
  const navigation = useNavigation();
  const today = useToday();
  const { params = {} } = useRoute();
  // Moving the camera rewrites the params, and must not look like a change of filters.
  const written = JSON.stringify(params, FILTER_NAMES);
  const filters = useMemo(() => {
    const read = readFilters(JSON.parse(written));
    return read.date ? { ...read, ...onDay(read.date, today) } : read;
  }, [written, today]);
  const change = useCallback(
    (values) =>
      navigation.setParams(
        writeParams({ ...(Object.keys(values).some(endsChoice) && NOT_CHOSEN), ...values }),
      ),
    [navigation],
  );
  const view = readView(params);
  const { date, partySize } = filters;
  // Drawn ahead of need, it must not erase the last booking's day.
  useEffect(
    () => void (navigation.isFocused() && useVisit.setState({ date, partySize })),
    [navigation, date, partySize],
  );
  useEffect(() => useVisit.setState({ filters, sort: view.sort }), [filters, view.sort]);
  return { ...view, filters, today, change };
}
