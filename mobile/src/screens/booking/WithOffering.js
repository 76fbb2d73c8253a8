import { Missing } from '../../components/shell/Missing';
import { Loaded, Screen } from '../../components/ui';
import { useCatalogQuery } from '../../stores/catalog';

/** Draws `children(offering, provider, catalog)` once the catalog has the offering, or else a screen that says why not. */
export function WithOffering({ id, children, ...screen }) {
  const query = useCatalogQuery();
  const offering = query.data?.offeringById.get(id);
  if (offering) return children(offering, query.data.providerById.get(offering.providerId), query.data);
  return (
    <Screen {...screen}>
      <Loaded query={query}>{() => <Missing />}</Loaded>
    </Screen>
  );
}
