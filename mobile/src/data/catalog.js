// The app's copy of the catalog: read from the device first, then kept fresh by ETag.
import { queryOptions, useQuery } from '@tanstack/react-query';
import { PACK_FORMAT, unpackCatalog } from '#core/catalog/pack.js';
import { HOUR } from '#core/valley/time.js';
import { largeStorage } from '../lib/largeStorage';
import { api, request } from './http';
import { PUBLIC, queryClient } from './queryClient';

export const CATALOG_KEY = ['catalog'];
const FILE = 'catalog';
const NOT_MODIFIED = 304;

const unpack = ({ etag, packed }) => ({ ...unpackCatalog(packed), etag });

export const getCatalog = () => queryClient.getQueryData(CATALOG_KEY);

let minVersion;

/** One server may report an edit a moment before another has read it. */
export const expectCatalogVersion = (version) => void (minVersion = version);

async function restore() {
  const copy = await largeStorage.read(FILE);
  if (copy?.packed.format === PACK_FORMAT) queryClient.setQueryData(CATALOG_KEY, unpack(copy));
}

async function download() {
  // A copy that cannot be read is simply downloaded again, as is one that could not be written.
  if (!getCatalog()) await restore().catch(() => {});
  const known = getCatalog();
  const response = await request({
    url: '/catalog',
    params: { minVersion },
    token: null,
    headers: known ? { 'If-None-Match': known.etag } : {},
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });
  if (response.status === NOT_MODIFIED) return known;
  const copy = { etag: response.headers.etag, packed: response.data };
  largeStorage.write(FILE, copy).catch(() => {});
  return unpack(copy);
}

const CATALOG = queryOptions({
  queryKey: CATALOG_KEY,
  queryFn: download,
  meta: PUBLIC,
  structuralSharing: false,
});

export const useCatalogQuery = () => useQuery({ ...CATALOG, refetchOnMount: false });

/** The catalog, or undefined until it has loaded. */
export const useCatalog = () => useCatalogQuery().data;

export const useCatalogSync = () => void useQuery({ ...CATALOG, notifyOnChangeProps: [] });

export const refreshCatalog = () => queryClient.invalidateQueries({ queryKey: CATALOG_KEY });

/** The outlines that the map draws, or undefined. */
export const useAppellations = () =>
  useQuery({
    queryKey: ['appellations'],
    queryFn: async () => (await api.get('/appellations')).appellations,
    meta: PUBLIC,
    staleTime: HOUR,
  }).data;
