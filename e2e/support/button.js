/** The button with exactly this name, on a page or within a part of one. */
export const button = (within, name) => within.getByRole('button', { name, exact: true });
