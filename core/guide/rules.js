// What "Help me choose" knows about pairing. To add a food or an occasion, add a line here and its words in guide.json.

// A kind of wine: its style, its ideal sweetness, body, acidity, tannin and oak, and its classic grapes.
const kind = (style, levels, ...classics) => ({ style, levels, classics });

const BOLD_RED = kind('red', [1, 5, 3, 5, 4], 'Cabernet Sauvignon', 'Malbec', 'Petite Sirah', 'Syrah');
const PLUSH_RED = kind('red', [1, 4, 3, 3, 4], 'Merlot', 'Red Blend', 'Zinfandel', 'Tempranillo');
const BRIGHT_RED = kind('red', [1, 3, 5, 3, 2], 'Sangiovese', 'Barbera', 'Charbono', 'Cabernet Franc');
const SILKY_RED = kind('red', [1, 2, 4, 2, 2], 'Pinot Noir', 'Gamay', 'Grenache');
const JUICY_RED = kind('red', [2, 3, 3, 2, 2], 'Grenache', 'Zinfandel', 'Gamay');
const CRISP_WHITE = kind('white', [1, 2, 5, 1, 1], 'Sauvignon Blanc', 'Albariño', 'Pinot Gris');
const RICH_WHITE = kind('white', [1, 4, 3, 1, 4], 'Chardonnay', 'Roussanne', 'Viognier');
const OFF_DRY_WHITE = kind('white', [3, 2, 4, 1, 1], 'Riesling', 'Gewürztraminer', 'Chenin Blanc');
const DRY_ROSE = kind('rosé', [1, 2, 4, 1, 1], 'Grenache', 'Pinot Noir');
const BRUT = kind('sparkling', [1, 2, 5, 1, 1], 'Sparkling Blend', 'Chardonnay', 'Pinot Noir');
const SWEET = kind('dessert', [5, 4, 3, 1, 2], 'Sémillon', 'Muscat', 'Riesling');

// Each lists at most one kind of each style, the best first.
export const FOODS = {
  steak: [BOLD_RED, RICH_WHITE],
  poultry: [SILKY_RED, RICH_WHITE, DRY_ROSE],
  seafood: [CRISP_WHITE, BRUT, DRY_ROSE, SILKY_RED],
  pasta: [BRIGHT_RED, DRY_ROSE, CRISP_WHITE],
  spicy: [OFF_DRY_WHITE, DRY_ROSE, BRUT, JUICY_RED],
  vegetables: [CRISP_WHITE, DRY_ROSE, SILKY_RED],
  cheese: [RICH_WHITE, PLUSH_RED, BRUT, SWEET],
  dessert: [SWEET],
};

export const OCCASIONS = {
  celebration: [BRUT, BOLD_RED, RICH_WHITE],
  picnic: [DRY_ROSE, CRISP_WHITE, BRUT, SILKY_RED],
  fireside: [PLUSH_RED, RICH_WHITE, SWEET],
  gift: [BOLD_RED, BRUT, RICH_WHITE, SWEET],
};

export const PAIRINGS = { ...FOODS, ...OCCASIONS };
export const MOODS = ['familiar', 'adventurous'];

/** Grapes that count as familiar when a person's ratings do not say. */
export const HOUSEHOLD_NAMES = [
  'Cabernet Sauvignon',
  'Merlot',
  'Pinot Noir',
  'Zinfandel',
  'Red Blend',
  'Chardonnay',
  'Sauvignon Blanc',
  'Pinot Gris',
  'Riesling',
  'Sparkling Blend',
];

/** In units of the match score. The style asked for comes first, then a sound pairing, then the rest together. */
export const WEIGHTS = {
  askedStyle: 100,
  soundPairing: 30,
  pairing: 2,
  palate: { familiar: 1, adventurous: 0.5 },
  mood: 2,
  poured: 1,
  classic: 0.5,
  rankInList: -0.4,
  repeated: { bottling: -1000, producer: -4, varietal: -1, style: -0.3 },
};
