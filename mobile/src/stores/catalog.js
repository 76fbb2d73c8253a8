// The app's copy of the catalog: read from the device first, then kept fresh by ETag.
import { AppState } from 'react-native';
import { create } from 'zustand';
import { PACK_FORMAT, unpackCatalog } from '#core/catalog/pack.js';
import { request } from '../api';
import { largeStorage } from '../lib/largeStorage';

const FILE = 'catalog';
const REFRESH_EVERY_MS = 8000;
const NOT_MODIFIED = 304;

export const useCatalogStore = create(() => ({
  data: undefined,
  error: null,
  etag: null,
  refetch: refreshCatalog,
}));

/** Shaped like a query ({ data, error, refetch }), so that `Loaded` can draw it. */
export const useCatalogQuery = () => useCatalogStore();
/** The catalog, or undefined until it has loaded. */
export const useCatalog = () => useCatalogStore((store) => store.data);

const adopt = ({ etag, packed }) =>
  useCatalogStore.setState({ data: unpackCatalog(packed), etag, error: null });

async function download() {
  const { etag } = useCatalogStore.getState();
  const response = await request({
    url: '/catalog',
    token: null,
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });
  if (response.status === NOT_MODIFIED) return;
  const copy = { etag: response.headers.etag, packed: response.data };
  adopt(copy);
  await largeStorage.write(FILE, copy);
}

let refreshing = null;

export function refreshCatalog() {
  refreshing ??= download()
    .catch((error) => !useCatalogStore.getState().data && useCatalogStore.setState({ error }))
    .finally(() => (refreshing = null));
  return refreshing;
}

export function watchCatalog() {
  largeStorage
    .read(FILE)
    .then((copy) => copy?.packed.format === PACK_FORMAT && !useCatalogStore.getState().data && adopt(copy))
    // A copy that cannot be read is simply downloaded again.
    .catch(() => {})
    .then(refreshCatalog);
  const timer = setInterval(
    () => AppState.currentState !== 'background' && refreshCatalog(),
    REFRESH_EVERY_MS,
  );
  return () => clearInterval(timer);
}
