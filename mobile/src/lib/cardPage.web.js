// The processor's card page opens in a tab of its own, so that a half-filled booking stays as it is.
export const cardPage = {
  returnPath: '/cards/return',
  open: (url) => window.open(url, '_blank', 'noopener'),
};
