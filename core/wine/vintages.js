import { groupBy, oncePer } from '../collections.js';
import { fold } from '../text.js';

/** What the vintages of one wine have in common. */
export const bottlingOf = oncePer(({ producer, name }) => `${fold(producer)}|${fold(name)}`);

const byProducer = oncePer((catalog) => groupBy(catalog.wines, (wine) => wine.producer));

/** Every vintage of a wine, its own included, newest first. */
export const vintagesOf = (catalog, wine) =>
  byProducer(catalog)
    .get(wine.producer)
    .filter((other) => bottlingOf(other) === bottlingOf(wine))
    .sort((a, b) => b.vintage - a.vintage);
