import { Loaded, Screen, Skeleton } from '../ui';
import { Missing } from './Missing';

/** The screen of a record that its `query` lacks: it is still loading, or cannot be loaded, or does not exist. */
export function MissingRecord({ query, ...screen }) {
  const mayStillCome = query.isFetching && !query.isFetchedAfterMount;
  return (
    <Screen {...screen}>
      <Loaded query={query}>{() => (mayStillCome ? <Skeleton /> : <Missing />)}</Loaded>
    </Screen>
  );
}
