// Public registers write everything in capitals. Text with any capitalisation of its own is left alone.
const wordsOf = (list) => new Set(list.split(' '));

const MINOR = wordsOf('AND AT BY DA DE DEL DI DU IN OF ON THE');
const INITIALS = wordsOf('AXR III USA AVA');
// Words that would otherwise pass for initials: two letters long, or with no vowel.
const NOT_INITIALS = wordsOf(
  'AU CO EL LA LE MI MY NO TO ST MT DR RD LN CT PL TRL HWY BLVD MTN CYN BROS MR MRS JR SR LTD',
);

const capitalised = (word) => word[0] + word.slice(1).toLowerCase();

function tidyWord(word, offset, text) {
  const [before, after] = [text.slice(0, offset), text.slice(offset + word.length)];
  if (/^\d/.test(word)) return /^\d+(ST|ND|RD|TH)$/.test(word) ? word.toLowerCase() : word;
  if (MINOR.has(word)) return /[\p{L}\d] $/u.test(before) && after ? word.toLowerCase() : capitalised(word);
  if (INITIALS.has(word)) return word;
  if (!NOT_INITIALS.has(word) && (word.length < 3 || /^[B-DF-HJ-NP-TV-XZ\d]+$/.test(word))) return word;
  const [, prefix, rest] = /^(MC(?=...)|[ODL]['’](?=..))?(.+)$/u.exec(word);
  return (prefix ? capitalised(prefix) : '') + capitalised(rest);
}

/** "ST SUPERY AND ZD WINES" becomes "St Supery and ZD Wines". */
export function tidyCapitals(cell) {
  const text = cell.replace(/\s+/g, ' ');
  if (/\p{Ll}/u.test(text.replaceAll(' and ', ' '))) return text;
  return text.replace(/[\p{Lu}\d]+(?:['’]\p{Lu}+)*/gu, tidyWord);
}
