// Wine histories as Vivino writes them, and their upload.
import Papa from 'papaparse';

const VIVINO_ROW = {
  Winery: '',
  'Wine name': '',
  Vintage: '',
  Region: '',
  Country: '',
  'Regional wine style': '',
  'Average rating': '4.1',
  'Scan date': '2026-05-04 19:00:00',
  'Scan/Review Location': '',
  'Your rating': '',
  'Your review': '',
  'Personal Note': '',
  'Wine type': 'Red Wine',
  'Label image': '',
};

/** A file from rows of [winery, name, vintage, rating, other cells by header]. */
export const vivinoCsv = (rows, options) =>
  Papa.unparse(
    rows.map(([Winery, name, Vintage, rating, others]) => ({
      ...VIVINO_ROW,
      ...{ Winery, 'Wine name': name, Vintage, 'Your rating': rating, ...others },
    })),
    options,
  );

/** Gives { status, body }. */
export async function uploadHistory(url, { token }, content, { dryRun = false, headers } = {}) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'full_wine_list.csv');
  const response = await fetch(`${url}/api/ratings/import?dryRun=${dryRun}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}
