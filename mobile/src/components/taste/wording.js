// A palate in words.
import i18next from 'i18next';
import { WINE_STYLES } from '#core/catalog/vocabulary.js';
import { joinWords } from '../../lib/words';

const t = (key, values) => i18next.t(`taste:${key}`, values);

/** What a slider's stop is called; null is "Not sure". */
export const levelName = (attribute, level) => t(level === null ? 'notSure' : `${attribute}.stops.${level}`);

/** "Bone-dry, full-bodied reds with firm tannin and no oak." */
export function describePalate(profile) {
  const phrases = (...attributes) =>
    attributes
      .filter((attribute) => profile[attribute] != null)
      .map((attribute) => t(`${attribute}.phrases.${profile[attribute]}`));
  const styles = WINE_STYLES.filter((style) => profile.styles.includes(style));
  const parts = {
    qualities: phrases('sweetness', 'body', 'acidity').join(t('list.between')),
    wines: joinWords(styles.map((style) => t(`plural.${style}`))) || t('plural.any'),
    structure: joinWords(phrases('tannin', 'oak')),
  };
  const sentence = t(parts.structure ? 'sentence.full' : 'sentence.short', parts).trim();
  return sentence[0].toUpperCase() + sentence.slice(1);
}
