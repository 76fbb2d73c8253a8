/** For each type of provider, and for a personal plan. */
export const KIND_ICONS = {
  winery: 'wine-outline',
  lodging: 'bed-outline',
  dining: 'restaurant-outline',
  transport: 'car-outline',
  balloon: 'balloon-outline',
  other: 'ticket-outline',
  personal: 'bookmark-outline',
};
