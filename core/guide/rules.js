// What "Help me choose" knows about pairing. To add a food or an occasion, add a line here and its words in guide.json.

// A kind of wine: its style, its ideal sweetness, body, acidity, tannin and oak, the levels that its words promise
// (each as lowest and highest), and its classic grapes.
const kind = (style, levels, promised, ...classics) => ({ style, levels, promised, classics });

const [LOW, HIGH, UP_TO_MIDDLE, FROM_MIDDLE] = [
  [1, 2],
  [4, 5],
  [1, 3],
  [3, 5],
];

const BOLD_RED = kind(
  'red',
  [1, 5, 3, 5, 4],
  { body: HIGH, tannin: HIGH },
  'Cabernet Sauvignon',
  'Malbec',
  'Petite Sirah',
  'Syrah',
);
const PLUSH_RED = kind(
  'red',
  [1, 4, 3, 3, 4],
  { body: FROM_MIDDLE, tannin: UP_TO_MIDDLE },
  'Merlot',
  'Red Blend',
  'Zinfandel',
  'Tempranillo',
);
const BRIGHT_RED = kind(
  'red',
  [1, 3, 5, 3, 2],
  { acidity: HIGH },
  'Sangiovese',
  'Barbera',
  'Charbono',
  'Cabernet Franc',
);
const SILKY_RED = kind(
  'red',
  [1, 2, 4, 2, 2],
  { body: UP_TO_MIDDLE, tannin: LOW },
  'Pinot Noir',
  'Gamay',
  'Grenache',
);
const JUICY_RED = kind('red', [2, 3, 3, 2, 2], { tannin: UP_TO_MIDDLE }, 'Grenache', 'Zinfandel', 'Gamay');
const CRISP_WHITE = kind(
  'white',
  [1, 2, 5, 1, 1],
  { acidity: HIGH },
  'Sauvignon Blanc',
  'Albariño',
  'Pinot Gris',
);
const RICH_WHITE = kind(
  'white',
  [1, 4, 3, 1, 4],
  { body: HIGH, oak: FROM_MIDDLE },
  'Chardonnay',
  'Roussanne',
  'Viognier',
);
const OFF_DRY_WHITE = kind(
  'white',
  [3, 2, 4, 1, 1],
  { sweetness: [3, 4] },
  'Riesling',
  'Gewürztraminer',
  'Chenin Blanc',
);
const DRY_ROSE = kind('rosé', [1, 2, 4, 1, 1], { sweetness: LOW }, 'Grenache', 'Pinot Noir');
const BRUT = kind('sparkling', [1, 2, 5, 1, 1], {}, 'Sparkling Blend', 'Chardonnay', 'Pinot Noir');
const SWEET = kind('dessert', [5, 4, 3, 1, 2], { sweetness: HIGH }, 'Sémillon', 'Muscat', 'Riesling');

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

/** In units of the match score. The style asked for comes first, then a sound pairing, the mood, and the rest. */
export const WEIGHTS = {
  askedStyle: 400,
  soundPairing: 100,
  mood: 30,
  pairing: 2,
  palate: { familiar: 1, adventurous: 0.5 },
  poured: 1,
  classic: 0.5,
  rankInList: -0.4,
  repeated: { bottling: -1000, producer: -4, varietal: -1, style: -0.3 },
};
