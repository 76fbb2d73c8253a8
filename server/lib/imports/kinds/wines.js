import { ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { withoutEstimates } from '#core/catalog/catalog.js';
import { byId, lazy } from '#core/collections.js';
import { wineEdit } from '#core/schemas/catalog.js';
import { id } from '#core/schemas/common.js';
import { completeWine } from '#core/taste/varietals.js';
import { PROVIDERS, readRecords, WINES } from '../../catalog/records.js';
import { saveWines } from '../../catalog/write.js';
import { tidyCapitals } from '../capitals.js';
import { asWritten, count, identifier, idOrName, vintage } from '../cells.js';
import { areAlike, idFrom, nameKey, providerFinder } from '../names.js';
import { quoted, refuse } from '../refusal.js';
import { wineStyle } from '../styles.js';
import { counted, listed } from '../summary.js';

const rules = wineEdit.shape;

// A number, or a lower-case code such as "w-12", is a mistyped id and no producer's name.
const LOOKS_LIKE_ID = /^([\d\s.,]+|[A-Z]+[-_]?\d+|[a-z\d]*[-_\d][a-z\d_-]*)$/;

const labelOf = (maker, { name, vintage }) => [maker, nameKey(name), vintage].join('\n');

// Two sources may well use the same numbers, and a wine's ratings must not pass to a stranger.
function insistOnSameMaker(before, producer, wineryId) {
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
  const idsBy = (makerOf) =>
    lazy(() => new Map(wines.map((wine) => [labelOf(makerOf(wine), wine), wine.id])));
  const idByProducer = idsBy(({ producer }) => nameKey(producer));
  const idByWinery = idsBy(({ wineryId }) => wineryId);
  const wineries = (await readRecords(tx, PROVIDERS)).filter(({ type }) => type === 'winery');
  const findWinery = providerFinder(wineries, { field: 'winery', noun: 'winery' });

  // A winery that is not listed can still be the producer of a row that names no other.
  function makerOf({ winery: cell, producer }) {
    if (!cell) return { producer: producer ?? refuse('is empty, and the row names no winery', 'producer') };
    const winery = findWinery(cell, { required: Boolean(producer) || LOOKS_LIKE_ID.test(cell) });
    const name = producer ?? winery?.name ?? rules.producer.safeParse(tidyCapitals(cell)).data;
    return { wineryId: winery?.id, producer: name ?? refuse('is too long for a producer', 'winery') };
  }

  function idOf(values, { wineryId, producer }) {
    const label = labelOf(nameKey(producer), values);
    const atWinery = wineryId && !values.producer ? idByWinery().get(labelOf(wineryId, values)) : undefined;
    return idByProducer().get(label) ?? atWinery ?? idFrom('wine', label);
  }

  function toRecord(values) {
    const { id: givenId, winery, producer, ...fields } = values;
    const maker = makerOf(values);
    const recordId = givenId ?? idOf(values, maker);
    const before = stored.get(recordId);
    if (before) insistOnSameMaker(before, maker.producer, maker.wineryId);
    return completeWine({
      ...(before ? withoutEstimates(before) : WINES.defaults),
      ...fields,
      id: recordId,
      producer: producer ?? before?.producer ?? maker.producer,
      wineryId: winery === null ? null : (maker.wineryId ?? before?.wineryId ?? null),
    });
  }
  return { stored, toRecord };
}

function notes(wines) {
  const guessed = wines.filter(({ estimated }) => estimated.length);
  const unlinked = wines.filter(({ wineryId }) => !wineryId);
  const producers = [...new Set(unlinked.map(({ producer }) => producer))].map(quoted);
  return [
    guessed.length &&
      `${counted(guessed.length, 'wine')} with a missing attribute estimated from the varietal.`,
    unlinked.length &&
      `${counted(unlinked.length, 'wine')} linked to no listed winery, by ${listed(producers)}.`,
  ].filter(Boolean);
}

export default {
  maxRows: 100_000,
  columns: {
    id: { aliases: ['wine id'], prefixed: true, read: identifier, rule: id },
    winery: { aliases: ['winery id', 'winery name'], read: idOrName, rule: id },
    producer: {
      requiredWithout: 'winery',
      aliases: ['producer name', 'brand', 'maker', 'winery name'],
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
      aliases: ['wine style', 'wine type', 'type', 'color', 'colour'],
      read: wineStyle,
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
