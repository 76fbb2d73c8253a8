import { ATTRIBUTES, WINE_STYLES } from '#core/catalog/vocabulary.js';
import { withoutEstimates } from '#core/catalog/catalog.js';
import { byId } from '#core/collections.js';
import { wineEdit } from '#core/schemas/catalog.js';
import { id } from '#core/schemas/common.js';
import { completeWine } from '#core/taste/varietals.js';
import { PROVIDERS, readRecords, WINES } from '../../catalog/records.js';
import { saveWines } from '../../catalog/write.js';
import { tidyCapitals } from '../capitals.js';
import { asWritten, choice, count, oneLine, vintage } from '../cells.js';
import { areAlike, idFrom, nameKey, providerFinder } from '../names.js';
import { quoted, refuse } from '../refusal.js';
import { counted } from '../summary.js';

const rules = wineEdit.shape;

const STYLE_NAMES = { blush: 'rosé', pink: 'rosé', sweet: 'dessert', fortified: 'dessert' };
const readStyle = choice(WINE_STYLES, STYLE_NAMES);

const labelOf = (wine) => [nameKey(wine.producer), nameKey(wine.name), wine.vintage].join('\n');

// Two sources may well use the same numbers, and a wine's ratings must not pass to a stranger.
function insistOnSameMaker(before, { producer }, wineryId) {
  if (before.producer === producer || areAlike(before.producer, producer)) return;
  if (wineryId && wineryId === before.wineryId) return;
  refuse(
    `belongs to ${quoted(before.name)} by ${quoted(before.producer)}; --id-prefix keeps two sources' ids apart`,
    'id',
  );
}

async function prepare(tx) {
  const wines = await readRecords(tx, WINES);
  const stored = byId(wines);
  const idByLabel = new Map(wines.map((wine) => [labelOf(wine), wine.id]));
  const wineries = (await readRecords(tx, PROVIDERS)).filter(({ type }) => type === 'winery');
  const findWinery = providerFinder(wineries, { field: 'winery', noun: 'winery' });

  function toRecord({ id: givenId, winery, ...fields }) {
    const label = givenId ? null : labelOf(fields);
    const recordId = givenId ?? idByLabel.get(label) ?? idFrom('wine', label);
    const before = stored.get(recordId);
    const record = { ...(before ? withoutEstimates(before) : WINES.defaults), ...fields, id: recordId };
    if (winery !== undefined) record.wineryId = winery && findWinery(winery).id;
    if (before) insistOnSameMaker(before, record, winery && record.wineryId);
    return completeWine(record);
  }
  return { stored, toRecord };
}

function notes(wines) {
  const guessed = wines.filter(({ estimated }) => estimated.length);
  return guessed.length
    ? [`${counted(guessed.length, 'wine')} with a missing attribute estimated from the varietal.`]
    : [];
}

export default {
  maxRows: 100_000,
  columns: {
    id: { aliases: ['wine id'], prefixed: true, read: asWritten, rule: id },
    winery: { aliases: ['winery id', 'winery name'], read: oneLine, rule: id },
    producer: {
      required: true,
      aliases: ['producer name', 'brand', 'maker'],
      read: tidyCapitals,
      rule: rules.producer,
    },
    name: { required: true, aliases: ['wine name', 'wine', 'title'], read: tidyCapitals, rule: rules.name },
    vintage: { aliases: ['year', 'vintage year'], read: vintage, rule: rules.vintage },
    varietal: {
      required: true,
      aliases: ['variety', 'grape', 'grapes', 'grape variety'],
      read: tidyCapitals,
      rule: rules.varietal,
    },
    style: {
      required: true,
      aliases: ['wine style', 'wine type', 'type', 'color', 'color'],
      read: (cell) => readStyle(cell.replace(/ wine$/i, '')),
      rule: rules.style,
    },
    ...Object.fromEntries(
      ATTRIBUTES.map((attribute) => [attribute, { read: count, rule: rules[attribute] }]),
    ),
    tastingNotes: {
      aliases: ['tasting note', 'notes', 'description'],
      read: asWritten,
      rule: rules.tastingNotes,
    },
  },
  prepare,
  notes,
  save: saveWines,
};
