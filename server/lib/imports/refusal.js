/** Why one row cannot be imported. It is an expected outcome, met by the thousand, so it carries no stack. */
export class Refusal {
  constructor(cause, field) {
    Object.assign(this, { cause, field });
  }
}

export function refuse(cause, field) {
  throw new Refusal(cause, field);
}

const MAX_QUOTE_LENGTH = 60;

/** A cell as a message shows it: quoted, short, and with no control character to upset a terminal. */
export const quoted = (text) =>
  JSON.stringify(text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text);
