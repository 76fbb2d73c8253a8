// A palate in words.
import i18next from 'i18next';
import { facetsOf } from '#core/taste/palate.js';
import { joinWords } from '../../lib/words';

const t = (key, values) => i18next.t(`taste:${key}`, values);

/** What a slider's stop is called; null is "Not sure". */
export const levelName = (attribute, level) => t(level === null ? 'notSure' : `${attribute}.stops.${level}`);

/** "Bone-dry, full-bodied reds with firm tannin and no oak." */
function sentenceOf(profile) {
  const phrases = (...attributes) =>
    attributes
      .filter((attribute) => profile[attribute] != null)
      .map((attribute) => t(`${attribute}.phrases.${profile[attribute]}`));
  const parts = {
    qualities: phrases('sweetness', 'body', 'acidity').join(t('list.between')),
    wines: joinWords(profile.styles.map((style) => t(`plural.${style}`))) || t('plural.any'),
    structure: joinWords(phrases('tannin', 'oak')),
  };
  const sentence = t(parts.structure ? 'sentence.full' : 'sentence.short', parts).trim();
  return sentence[0].toUpperCase() + sentence.slice(1);
}

export const palateSentences = (profile) => facetsOf(profile).map(sentenceOf);
export const describePalate = (profile) => palateSentences(profile).join(' ');
