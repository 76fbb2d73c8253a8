import { Missing } from '../../components/shell/Missing';
import { Loaded, Screen } from '../../components/ui';
import { useCatalogQuery } from '../../stores/catalog';

/** Draws `children(record, catalog)`, a whole screen, once `find(catalog)` has the record; until then, says why not. */
export function CatalogRecord({ title, find, children }) {
  const query = useCatalogQuery();
  const record = query.data && find(query.data);
  if (record) return children(record, query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => <Missing />}</Loaded>
    </Screen>
  );
}
