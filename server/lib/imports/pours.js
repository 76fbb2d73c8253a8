// Which wines an offering's `wines` cell means.
import { byId, groupBy, lazy } from '#core/collections.js';
import { fold } from '#core/text.js';
import { areAlike } from './names.js';
import { quoted, refuse } from './refusal.js';
import { listed } from './summary.js';

const VINTAGE = /\b((?:18|19|20)\d\d|nv)\b/;

const fullName = ({ producer, name }) => `${producer} ${name}`;

// Half the valley makes a "Cabernet Sauvignon", so at a winery a bare name means one of its own.
const isPouredBy = (wine, provider) =>
  provider.type !== 'winery' ||
  (wine.wineryId ? wine.wineryId === provider.id : areAlike(wine.producer, provider.name));

/** A function from a wine's id or name, and the provider that pours it, to that wine's id. */
export function pourFinder(wines) {
  const ids = byId(wines);
  const byName = lazy(() => groupBy(wines, ({ name }) => fold(name)));
  const byFullName = lazy(() => groupBy(wines, (wine) => fold(fullName(wine))));

  const called = (name, provider) => [
    ...(byName().get(name) ?? []).filter((wine) => isPouredBy(wine, provider)),
    ...(byFullName().get(name) ?? []),
  ];

  function candidates(text, provider) {
    const named = called(text, provider);
    const [year] = VINTAGE.exec(text) ?? [];
    if (named.length || !year) return named;
    const vintages = called(fold(text.replace(VINTAGE, '')), provider);
    return vintages.filter(({ vintage }) => String(vintage ?? 'nv') === year);
  }

  return (text, provider) => {
    if (ids.has(text)) return text;
    const named = candidates(fold(text), provider);
    const active = named.filter((wine) => wine.active);
    const matches = active.length ? active : named;
    if (matches.length === 1) return matches[0].id;
    if (!matches.length)
      refuse(
        `${quoted(text)} is not the id or name of a wine of ${provider.name}; separate wines with ";", and put the producer before another's wine`,
        'wines',
      );
    const choices = matches.map(({ id, producer, vintage }) => `${id} (${producer} ${vintage ?? 'NV'})`);
    return refuse(
      `${quoted(text)} fits several wines; add its vintage, or give one of their ids: ${listed(choices)}`,
      'wines',
    );
  };
}
