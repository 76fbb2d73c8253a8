import { Missing } from '../../components/shell/Missing';
import { Loaded, Screen, Skeleton } from '../../components/ui';

/** The screen of a record that is not at hand: it is on its way, or cannot be fetched, or does not exist. */
export function Absent({ query, ...screen }) {
  return (
    <Screen {...screen}>
      <Loaded query={query}>{() => (query.isFetching ? <Skeleton /> : <Missing />)}</Loaded>
    </Screen>
  );
}
