// A person's affinity: how strongly the wines they enjoyed lead, by the learned links, to those they have not rated.
// It maps a wine's id to its strength, strongest first.
import { LIKED_STARS } from '../taste/score.js';
import { compareText } from '../text.js';
import { enjoyed } from './learn.js';
import { varied } from './variety.js';

// Strengths are whole numbers up to this, which keeps the copy on a device small.
const MAX_STRENGTH = 999_999;

export const NO_AFFINITY = new Map();

/** The unrated wines that the ratings lead to, strongest first, as { wine, strength, becauseOf }. */
export function leadsOf(catalog, { starts, targets, weights, wineIds, indexOf }, ratings) {
  const leads = new Map();
  for (const { wineId, stars } of ratings) {
    const [source, rated] = [indexOf.get(wineId), catalog.wineById.get(wineId)];
    if (source === undefined || !rated || !enjoyed(stars)) continue;
    for (let link = starts[source]; link < starts[source + 1]; link += 1) {
      const target = targets[link];
      if (!leads.has(target)) leads.set(target, { id: wineIds[target], total: 0, best: 0 });
      const lead = leads.get(target);
      lead.total += weights[link];
      // Weights are below one, so a wine that was liked is always named before one that was only passable.
      const pull = weights[link] + Number(stars >= LIKED_STARS);
      if (pull > lead.best) Object.assign(lead, { best: pull, becauseOf: rated });
    }
  }
  for (const { wineId } of ratings) leads.delete(indexOf.get(wineId));

  const listed = [...leads.values()]
    .filter(({ id }) => catalog.wineById.has(id))
    .sort((a, b) => b.total - a.total || compareText(a.id, b.id));
  return listed.map(({ id, total, becauseOf }) => ({
    wine: catalog.wineById.get(id),
    strength: Math.ceil((total / listed[0].total) * MAX_STRENGTH),
    becauseOf,
  }));
}

export const affinityOf = (leads) => new Map(leads.map(({ wine, strength }) => [wine.id, strength]));

/** "Loved by palates like yours": the strongest leads, with one vintage of each wine. */
export function alsoLoved(leads, count) {
  const wines = varied(
    leads.map(({ wine }) => wine),
    { count },
  );
  return wines.map((wine) => leads.find((lead) => lead.wine === wine));
}
