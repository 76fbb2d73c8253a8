// A match in words.
import i18next from 'i18next';
import { hasUsualStyle } from '#core/taste/reasons.js';
import { joinWords } from '../../lib/words';

const MAX_KINDS_NAMED = 2;

const t = (key, values) => i18next.t(`match:${key}`, values);

/** What a match or a taster is called: its warning, or else its band. */
export const verdictName = ({ band, warning }) => t(warning ? `warning.${warning}` : `band.${band}`);

/** My own `name` is null. */
export const tasterName = ({ name }) => name ?? t('group.you');

/** A wine's grape, with its style where the grape alone would mislead: "Pinot Noir rosé". */
const kindOf = ({ varietal, style }) =>
  hasUsualStyle({ varietal, style }) ? varietal : t(`kind.${style}`, { varietal });

/** What one taster would be poured at a tasting. */
export function poursInWords({ pours, inStyle, styles }) {
  if (!pours.length) return t('group.noPours');
  if (!inStyle) {
    const plurals = styles.map((style) => i18next.t(`taste:plural.${style}`));
    return t('group.offStyle', { styles: plurals.join(t('group.either')) });
  }
  const kinds = [...new Set(pours.map(({ wine }) => kindOf(wine)))].slice(0, MAX_KINDS_NAMED);
  return joinWords(kinds);
}
