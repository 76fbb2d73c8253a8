// A phone's screen reader goes by position, so the list's own cell serves.
export const ListCell = undefined;
