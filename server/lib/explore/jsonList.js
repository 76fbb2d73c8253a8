// Long answers are joined from pieces that were serialised once, which is most of what makes them quick.
const CLOSE = Buffer.from(']}');

/** Some items of a list, ready for `sendList`. */
export const pieceOf = (items) => Buffer.from(`,${JSON.stringify(items).slice(1, -1)}`);

/** Answers `{ [name]: [...] }` from pieces that each hold at least one item. */
export function sendList(res, name, pieces) {
  const parts = pieces.length ? pieces.with(0, pieces[0].subarray(1)) : [];
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.end(Buffer.concat([Buffer.from(`{"${name}":[`), ...parts, CLOSE]));
}
