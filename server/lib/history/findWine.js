// Which wine a row of a history means: one that the person already has, a listed one beyond doubt, or a new private one.
import { byId, groupBy, memoize } from '#core/collections.js';
import { fold } from '#core/text.js';
import { isPrivateWineId, privateWineId } from '#core/wine/privateWine.js';
import { areAlike, idFrom, nameKey } from '../imports/names.js';

const KIND_OF_BUSINESS = / (winery|wines|wine cellars|cellars|vineyards?|estate)$/;

const keyOfName = memoize(nameKey);
const shortName = (producer) => keyOfName(producer).replace(KIND_OF_BUSINESS, '');
const labelKey = ({ producer, name, vintage, style }) =>
  [keyOfName(producer), keyOfName(name), vintage, style].join('\n');

const winesByProducer = memoize((catalog) => groupBy(catalog.wines, ({ producer }) => shortName(producer)));

function listedWine(catalog, { wine, country }) {
  // "Larkspur" is Larkspur Cellars only if it is American: every country has its own Larkspur.
  const isSameProducer = ({ producer }) =>
    keyOfName(producer) === keyOfName(wine.producer) || fold(country) === 'united states';
  const matches = (winesByProducer(catalog).get(shortName(wine.producer)) ?? []).filter(
    (listed) =>
      listed.vintage === wine.vintage &&
      listed.style === (wine.style ?? listed.style) &&
      keyOfName(listed.name) === keyOfName(wine.name) &&
      isSameProducer(listed),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/**
 * Gives a function from a row to its wine's id. `mine` are the wines that the person has rated or kept, and `named`
 * the catalog's wines, archived or not, whose ids the file gives.
 */
export function wineFinder(catalog, { mine, named }) {
  const [mineById, namedById] = [byId(mine), byId(named)];
  const mineByLabel = new Map(mine.map((wine) => [labelKey(wine), wine]));

  return (row) => {
    const { givenId, wine } = row;
    if (mineById.has(givenId) || isPrivateWineId(givenId)) return givenId;
    // Another installation may have given the same id to another wine.
    const sameId = namedById.get(givenId);
    if (sameId && areAlike(sameId.producer, wine.producer) && areAlike(sameId.name, wine.name))
      return givenId;
    const ownId = privateWineId(idFrom(labelKey(wine)));
    return (mineById.get(ownId) ?? mineByLabel.get(labelKey(wine)) ?? listedWine(catalog, row))?.id ?? ownId;
  };
}
