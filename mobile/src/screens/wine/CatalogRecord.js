import { MissingRecord } from '../../components/shell/MissingRecord';
import { useCatalogQuery } from '../../data/catalog';

/** Draws `children(record, catalog)`, a whole screen, once `find(catalog)` has the record. */
export function CatalogRecord({ find, children, ...screen }) {
  const query = useCatalogQuery();
  const record = query.data && find(query.data);
  return record ? children(record, query.data) : <MissingRecord query={query} {...screen} />;
}
