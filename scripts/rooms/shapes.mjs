// What sets rooms apart, beyond the preset table's decay, pre-delay and colour.
//
//   gapMs   the mean time between distinct reflections: how far apart the walls are
//   uneven  0 spaces them evenly, as a flutter between parallel walls; 1 scatters them
//   blurMs  how soon they blur into a wash. In the open air they never do.
//   bass    the decay below 250 Hz, as a multiple of the table's
//   treble  the decay above 2.2 kHz, likewise

const COLUMNS = ['gapMs', 'uneven', 'blurMs', 'bass', 'treble']

const ROWS = {
  dungeon: [13, 0.7, 70, 1.15, 0.55],
  tavern: [7, 1, 35, 1, 0.55],
  forest: [55, 1, 4000, 0.7, 0.6],
  'castle-hall': [24, 0.8, 110, 1.1, 0.7],
  crypt: [9, 0.6, 40, 1.2, 0.35],
  'dragon-lair': [48, 1, 260, 1.25, 0.4],
  battlefield: [120, 0.7, 1500, 1.2, 0.4],
  alley: [21, 0.05, 600, 0.9, 0.85],
  arena: [85, 0.4, 400, 1, 0.65],
  attic: [5, 1, 25, 0.8, 0.6],
  canyon: [210, 0.3, 5000, 1, 0.55],
  cathedral: [30, 1, 90, 1.05, 0.65],
  cave: [27, 1, 200, 1.2, 0.6],
  cellar: [6, 0.5, 40, 1.3, 0.5],
  coffin: [2, 0.3, 30, 1.2, 0.5],
  cottage: [6, 1, 30, 1, 0.7],
  courtyard: [42, 0.35, 700, 0.9, 0.75],
  'fey-glade': [35, 1, 30, 0.6, 1.3],
  forge: [6, 0.15, 180, 0.8, 1.05],
  'ice-cavern': [19, 1, 240, 0.7, 1.15],
  library: [11, 1, 15, 1.1, 0.45],
  manor: [15, 0.8, 60, 1, 0.6],
  marketplace: [26, 1, 300, 0.8, 0.6],
  mine: [33, 0.2, 350, 1.25, 0.45],
  'prison-cell': [5, 0.25, 70, 1.1, 0.8],
  sewer: [15, 0.03, 700, 1.1, 0.75],
  'ship-hold': [8, 0.6, 50, 1.45, 0.5],
  starship: [4, 0.02, 300, 0.8, 1.1],
  swamp: [40, 1, 1200, 1.1, 0.35],
  temple: [20, 0.4, 130, 0.95, 0.85],
  tent: [5, 1, 10, 0.7, 0.6],
  'throne-room': [22, 0.3, 100, 1.05, 0.65],
  underwater: [17, 1, 10, 1.3, 0.3],
  well: [8, 0, 1500, 1.1, 0.7],
}

export const shapeOf = (id) => Object.fromEntries(COLUMNS.map((name, at) => [name, ROWS[id][at]]))
