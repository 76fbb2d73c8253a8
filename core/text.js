/** Text as it is compared: lower case, with no accents or apostrophes, and single spaces between words. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’‘`´ʼ]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** Orders by code unit, which is the same on every device, unlike localeCompare. */
export const compareText = (a, b) => (a < b ? -1 : Number(a > b));
