// The explorer keeps its state in its route's params, so that it survives going back and can be shared.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { NO_FILTERS, readFilters, readView, writeParams } from '#core/explore/link.js';
import { useVisit } from '../../stores/visit';

const FILTER_NAMES = Object.keys(NO_FILTERS);

/** { filters, view, sort, inArea, winery, at }, and `change`, which takes any of the last five and any filters. */
export function useLink() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  // Moving the camera rewrites the params, and must not look like a change of filters.
  const written = JSON.stringify(params, FILTER_NAMES);
  const filters = useMemo(() => readFilters(JSON.parse(written)), [written]);
  const change = useCallback((values) => navigation.setParams(writeParams(values)), [navigation]);
  const { date, partySize } = filters;
  useEffect(() => useVisit.setState({ date, partySize }), [date, partySize]);
  return { ...readView(params), filters, change };
}
