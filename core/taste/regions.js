// What a region's name says of a wine's grape, by country and then by style. Only regions whose rules or firm
// custom settle it are here. Null marks a style that is left unknown, whatever a wider region would say.
const BURGUNDY = { red: 'Pinot Noir', white: 'Chardonnay' };
const SOUTHERN_RHONE = { red: 'Rhône Blend', white: 'White Rhône Blend', rosé: 'Rosé Blend' };
const UNKNOWN = { red: null, white: null, rosé: null, sparkling: null, dessert: null };

export const REGIONS = {
  France: [
    [
      BURGUNDY,
      `Burgundy, Bourgogne, Côte de Nuits, Côtes de Nuits, Côte de Beaune, Côtes de Beaune, Côte Chalonnaise, Marsannay,
      Fixin, Chambertin, Morey-Saint-Denis, Musigny, Vougeot, Vosne-Romanée, Échezeaux, Nuits-Saint-Georges, Corton,
      Pernand-Vergelesses, Beaune, Pommard, Volnay, Monthélie, Auxey-Duresses, Meursault, Montrachet, Saint-Aubin,
      Santenay, Maranges, Rully, Mercurey, Givry`,
    ],
    [
      { white: 'Chardonnay' },
      'Chablis, Montagny, Pouilly-Fuissé, Saint-Véran, Viré-Clessé, Corton-Charlemagne',
    ],
    [{ white: 'Chardonnay', red: null }, 'Mâcon, Mâconnais'],
    [{ white: 'Aligoté' }, 'Bouzeron'],
    [{ red: 'Red Blend' }, 'Passe-tout-grains, Passetoutgrain, Passetoutgrains'],
    [UNKNOWN, 'Coteaux Bourguignons, Blanc de Noirs, Blanc de Noir, Pouilly-sur-Loire'],
    [{ red: 'Gamay', rosé: 'Gamay', white: 'Chardonnay' }, 'Beaujolais'],
    [
      { red: 'Gamay' },
      'Brouilly, Chénas, Chiroubles, Fleurie, Juliénas, Morgon, Moulin-à-Vent, Régnié, Saint-Amour',
    ],
    [{ red: 'Red Blend', white: 'White Blend' }, 'Bordeaux, Graves, Pessac-Léognan'],
    [
      { red: 'Red Blend' },
      'Médoc, Margaux, Pauillac, Saint-Estèphe, Saint-Julien, Moulis, Saint-Émilion, Pomerol, Fronsac',
    ],
    [{ white: 'White Blend' }, 'Entre-deux-Mers'],
    [{ dessert: 'Sauternes Blend', white: null }, 'Sauternes, Barsac, Monbazillac, Loupiac'],
    [{ white: 'Sauvignon Blanc', red: 'Pinot Noir', rosé: 'Pinot Noir' }, 'Sancerre, Menetou-Salon'],
    [{ white: 'Sauvignon Blanc' }, 'Pouilly-Fumé, Quincy, Saint-Bris'],
    [{ white: 'Chenin Blanc', sparkling: 'Chenin Blanc', dessert: 'Chenin Blanc' }, 'Vouvray, Montlouis'],
    [
      { white: 'Chenin Blanc', dessert: 'Chenin Blanc' },
      'Savennières, Coteaux du Layon, Quarts de Chaume, Bonnezeaux',
    ],
    [{ red: 'Cabernet Franc', white: 'Chenin Blanc' }, 'Chinon, Saumur'],
    [{ red: 'Cabernet Franc' }, 'Bourgueil'],
    [{ white: 'Melon de Bourgogne' }, 'Muscadet'],
    [{ red: 'Syrah' }, 'Northern Rhône, Côte-Rôtie, Cornas, Hermitage, Saint-Joseph'],
    [{ white: 'Viognier' }, 'Condrieu'],
    [
      SOUTHERN_RHONE,
      `Southern Rhône, Côtes du Rhône, Châteauneuf-du-Pape, Gigondas, Vacqueyras, Lirac, Rasteau, Cairanne, Ventoux,
      Luberon, Costières de Nîmes`,
    ],
    [
      { red: 'Rhône Blend' },
      'Minervois, Corbières, Faugères, Saint-Chinian, Pic Saint-Loup, Côtes du Roussillon',
    ],
    [{ rosé: 'Rosé Blend' }, 'Provence, Tavel'],
    [{ red: 'Mourvèdre', rosé: 'Rosé Blend' }, 'Bandol'],
    [{ red: 'Malbec' }, 'Cahors'],
    [{ red: 'Tannat' }, 'Madiran'],
    [{ white: 'Savagnin' }, 'Vin Jaune, Château-Chalon'],
    [{ sparkling: 'Sparkling Blend' }, 'Champagne, Crémant de Limoux'],
  ],
  Italy: [
    [{ red: 'Nebbiolo' }, 'Barolo, Barbaresco, Gattinara, Ghemme, Valtellina'],
    [{ red: 'Nebbiolo', white: 'Arneis' }, 'Roero'],
    [{ red: 'Dolcetto' }, 'Dogliani'],
    [{ red: 'Barbera' }, 'Nizza'],
    [{ white: 'Cortese' }, 'Gavi'],
    [
      { red: 'Sangiovese' },
      `Chianti, Brunello, Rosso di Montalcino, Nobile di Montepulciano, Rosso di Montepulciano, Morellino di Scansano`,
    ],
    [{ red: 'Amarone Blend' }, 'Amarone, Amarone della Valpolicella'],
    [{ red: 'Ripasso Blend' }, 'Ripasso'],
    [{ red: 'Valpolicella Blend' }, 'Valpolicella'],
    [{ white: 'Garganega' }, 'Soave'],
    [{ sparkling: 'Glera' }, 'Prosecco'],
    [{ red: 'Aglianico' }, 'Taurasi'],
    [{ red: 'Negroamaro' }, 'Salice Salentino'],
    [{ red: 'Nerello Mascalese', rosé: 'Nerello Mascalese', white: 'Carricante' }, 'Etna'],
    [{ red: 'Red Blend' }, 'Cerasuolo di Vittoria'],
    [{ rosé: 'Montepulciano' }, "Cerasuolo d'Abruzzo"],
  ],
  Spain: [
    [{ red: 'Tempranillo' }, 'Rioja, Ribera del Duero, Toro'],
    [{ red: 'Mencía', white: 'Godello' }, 'Bierzo'],
    [{ white: 'Albariño' }, 'Rías Baixas'],
    [{ white: 'Verdejo' }, 'Rueda'],
    [{ sparkling: 'Cava Blend' }, 'Cava'],
  ],
  Portugal: [
    [{ red: 'Douro Blend', white: 'White Blend' }, 'Douro'],
    [{ dessert: 'Port Blend' }, 'Port, Porto'],
    [{ dessert: 'White Port Blend' }, 'White Port, Porto Branco, Porto White'],
  ],
  Hungary: [
    [{ dessert: 'Tokaji Blend' }, 'Aszú, Szamorodni'],
    [{ red: 'Red Blend' }, 'Bikavér'],
  ],
  Greece: [
    [{ white: 'Assyrtiko' }, 'Santorini'],
    [{ red: 'Xinomavro' }, 'Naoussa'],
    [{ red: 'Agiorgitiko' }, 'Nemea'],
  ],
  'South Africa': [[{ red: 'Red Blend' }, 'Cape Blend']],
};

/** Where a wine is named for two regions or kinds, the first of a pair is the more exact. */
export const MORE_EXACT = [
  ['Amarone Blend', 'Valpolicella Blend'],
  ['Ripasso Blend', 'Valpolicella Blend'],
  ['White Port Blend', 'Port Blend'],
  ['Aligoté', 'Chardonnay'],
  ['Red Blend', 'Pinot Noir'],
];
