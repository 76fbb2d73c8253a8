import i18next from 'i18next';

/** "a", "a and b", "a, b and c". Hermes has no Intl.ListFormat. */
export function joinWords(words) {
  if (words.length < 2) return words.join();
  const rest = words.slice(0, -1).join(i18next.t('taste:list.between'));
  return i18next.t('taste:list.last', { rest, last: words.at(-1) });
}
