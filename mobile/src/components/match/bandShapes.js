/** Each band's outline on a 24-point square, so that a band can be told without its color. */
export const BAND_SHAPES = {
  top: 'M12 1l3.3 7 7.7 1-5.6 5.3 1.4 7.7L12 18.3 5.2 22l1.4-7.7L1 9l7.7-1Z',
  good: 'M12 1.5L22.5 12 12 22.5 1.5 12Z',
  fair: 'M12 4a8 8 0 1 0 0 16 8 8 0 0 0 0-16Z',
  stretch: 'M12 4a8 8 0 1 0 0 16 8 8 0 0 0 0-16Zm0 3.5a4.5 4.5 0 1 1 0 9 4.5 4.5 0 0 1 0-9Z',
};

/** A ring with a bar across it, for a wine that a person's own word rules out. */
export const WARNING_SHAPE =
  'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20Zm0 3a7 7 0 1 1 0 14 7 7 0 0 1 0-14ZM6 16l2 2L18 8l-2-2Z';
