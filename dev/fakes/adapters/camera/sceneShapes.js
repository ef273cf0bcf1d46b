export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = 520;

// A shape is a rounded rectangle: [colour, x, y, width, height, corner radius].

function buildBalcony(x) {
  return [
    ['#2F5A54', x - 4, 20, 86, 10],
    ['#3E7069', x, 30, 78, 88],
    ...[6, 30, 54].map((offset) => ['#B5CDD1', x + offset, 38, 18, 38]),
    ...[6, 30, 54].map((offset) => ['#2F5A54', x + offset, 84, 18, 24]),
    ['#BFA06A', x - 4, 118, 86, 8],
  ];
}

function buildArch(x) {
  return [
    ['#E8D8B4', x - 7, 172, 96, 230, 48],
    ['#4B453C', x, 179, 82, 220, 41],
    ['#7A6A4F', x + 40, 179, 2, 160],
    ['#7A6A4F', x, 222, 82, 2],
  ];
}

function buildWheel(x) {
  return [
    ['#0C0E13', x, 350, 54, 54, 27],
    ['#B4BAC6', x + 12, 362, 30, 30, 15],
    ['#6A7180', x + 22, 372, 10, 10, 5],
  ];
}

function buildSuitcase(color, x, height) {
  const top = 468 - height;
  return [
    ['#39404D', x + 8, top - 18, 2, 18],
    ['#39404D', x + 24, top - 18, 2, 18],
    ['#39404D', x + 8, top - 20, 18, 3, 1],
    ['#1B202B', x + 4, 466, 6, 6, 3],
    ['#1B202B', x + 24, 466, 6, 6, 3],
    [color, x, top, 34, height, 6],
  ];
}

const VAN = [
  ['#4A4D57', 34, 390, 322, 16, 8],
  ['#1B202B', 40, 260, 250, 110, 30],
  ['#1B202B', 40, 312, 304, 68, 22],
  ['#66798F', 58, 274, 64, 38, 8],
  ['#66798F', 130, 274, 70, 38, 3],
  ['#66798F', 208, 274, 68, 38, 12],
  ['#AEB5C2', 180, 330, 16, 3, 1],
  ['#AEB5C2', 212, 330, 16, 3, 1],
  ['#C23B4A', 40, 316, 6, 26, 2],
  ['#EEF1F8', 320, 326, 20, 12, 6],
  ...[72, 262].flatMap(buildWheel),
];

/** A van with luggage in front of a limestone hotel, back to front. */
export const SCENE_SHAPES = [
  ['#DAC397', 0, 0, SCENE_WIDTH, 340],
  ...Array.from({ length: 14 }, (_, rowIndex) => ['#D0B889', 0, rowIndex * 24, SCENE_WIDTH, 1]),
  ...[28, 156, 284].flatMap(buildBalcony),
  ['#EADBB8', 0, 146, SCENE_WIDTH, 10],
  ...[28, 154, 280].flatMap(buildArch),
  ['#B7AFA2', 0, 336, SCENE_WIDTH, 184],
  ['#62656F', 0, 354, SCENE_WIDTH, 68],
  ['#D9D3C7', 0, 422, SCENE_WIDTH, 8],
  ...VAN,
  ...buildSuitcase('#2E4F8F', 142, 60),
  ...buildSuitcase('#AB5439', 184, 50),
  ...buildSuitcase('#E4E6EC', 226, 40),
];
