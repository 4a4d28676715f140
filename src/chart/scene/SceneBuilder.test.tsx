import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { getContrastRatio } from '@/components/colorContrast';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { createDoneMask, StitchShape } from '@/domain/pattern';
import { StitchProgress } from '@/domain/progress';
import { buildChart, generateChart } from '@dev/charts';
import { readPixel } from '@dev/testing/readPixel';

import { SceneBuilder, SPARE_TILE_LIMIT } from './SceneBuilder';
import { SymbolPainter } from './SymbolPainter';

const CELL_SIZE = 64;
const BACKGROUND = LIGHT_THEME.colors.chartBackground;
const RED = '#E31D42';

function loadTypeface(path) {
  const bytes = new Uint8Array(readFileSync(require.resolve(`@expo-google-fonts/${path}`)));
  return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
}

function createRequest(left, top, size = 2) {
  return {
    range: { left, top, right: left + size, bottom: top + size },
    cellSize: CELL_SIZE,
    hasSymbols: true,
  };
}

function createScene(chart, { colors = LIGHT_THEME.colors, symbolPainter = null } = {}) {
  const progress = new StitchProgress(chart, createDoneMask(chart.stitches.count));
  const builder = new SceneBuilder({
    stitches: progress,
    threads: chart.threads,
    appearance: { colors, chartStyle: symbolPainter ? 'both' : 'colors', highlightedThreadIndex: null },
    hiddenLayerIds: [],
    symbolPainter,
    pixelRatio: 1,
  });
  return {
    builder,
    markStitch: (stitchIndex) =>
      builder.invalidateStitches(progress.toggleStitches([stitchIndex]).stitchIndices),
    /** `x` and `y` are in cells. */
    getColor(x, y, hasSymbols = true) {
      const { lower, upper } = builder.build({ ...createRequest(0, 0), hasSymbols }, []);
      const surface = Skia.Surface.Make(1, 1);
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color(colors.chartBackground));
      canvas.scale(CELL_SIZE, CELL_SIZE);
      canvas.translate(-x, -y);
      [lower, upper].forEach((picture) => canvas.drawPicture(picture));
      return readPixel(surface, { x: 0, y: 0 });
    },
  };
}

const CORNER_POINTS = {
  topLeft: [0.2, 0.2],
  topRight: [0.8, 0.2],
  bottomLeft: [0.2, 0.8],
  bottomRight: [0.8, 0.8],
};

function listCoveredCorners(scene) {
  return Object.keys(CORNER_POINTS).filter(
    (corner) => scene.getColor(...CORNER_POINTS[corner]) !== BACKGROUND,
  );
}

function createCellScene(shapeName) {
  return createScene(
    buildChart(['.'], { stitches: [{ shape: StitchShape[shapeName], thread: 'b', x: 0, y: 0 }] }),
  );
}

test.each([
  ['Cross', ['topLeft', 'topRight', 'bottomLeft', 'bottomRight']],
  ['HalfSlash', ['topRight', 'bottomLeft']],
  ['HalfBackslash', ['topLeft', 'bottomRight']],
  ['QuarterTopRight', ['topRight']],
  ['PetiteBottomLeft', ['bottomLeft']],
])('%s covers the corners %j, undone and done', (shapeName, expectedCorners) => {
  const scene = createCellScene(shapeName);
  expect(listCoveredCorners(scene)).toEqual(expectedCorners);

  scene.markStitch(0);

  expect(listCoveredCorners(scene)).toEqual(expectedCorners);
});

test('an undone quarter stitch leaves empty a corner that an undone petite stitch fills', () => {
  expect(createCellScene('QuarterTopLeft').getColor(0.44, 0.06)).toBe(BACKGROUND);
  expect(createCellScene('PetiteTopLeft').getColor(0.44, 0.06)).toBe(RED);
});

test('a done three-quarter stitch leaves the opposite corner empty', () => {
  const scene = createCellScene('ThreeQuarterTopLeft');

  scene.markStitch(0);

  expect(listCoveredCorners(scene)).toEqual(['topLeft', 'topRight', 'bottomLeft']);
});

describe.each([
  ['light', LIGHT_THEME.colors],
  ['dark', DARK_THEME.colors],
])('in the %s theme', (_, colors) => {
  test.each([
    ['black', 'a'],
    ['white', 'f'],
    ['red', 'b'],
    ['yellow', 'e'],
  ])('a done %s cross differs from its ground in lightness, not only in hue', (_name, letter) => {
    const scene = createScene(buildChart([letter]), { colors });

    scene.markStitch(0);

    expect(getContrastRatio(scene.getColor(0.5, 0.5), scene.getColor(0.5, 0.03))).toBeGreaterThan(1.5);
  });
});

test('marking a backstitch redraws it in every tile that it crosses', () => {
  const stitches = [{ shape: StitchShape.Line, thread: 'b', points: [30, 0.5, 34, 0.5] }];
  const scene = createScene(buildChart(['.'.repeat(40)], { stitches }));
  const getEdgeColors = () => [scene.getColor(31, 0.56), scene.getColor(33, 0.56)];
  expect(getEdgeColors()).not.toContain(RED);

  scene.markStitch(0);

  expect(getEdgeColors()).toEqual([RED, RED]);
});

test('in the overview a backstitch becomes thicker when it is done', () => {
  const stitches = [{ shape: StitchShape.Line, thread: 'b', points: [0, 0.5, 2, 0.5] }];
  const scene = createScene(buildChart(['..'], { stitches }));
  const listCoveredRows = () => [0.5, 0.62].filter((y) => scene.getColor(1, y, false) !== BACKGROUND);
  expect(listCoveredRows()).toEqual([0.5]);

  scene.markStitch(0);

  expect(listCoveredRows()).toEqual([0.5, 0.62]);
});

test.each(['■', 'I'])('the symbol %s is centered in its cell', (symbol) => {
  const symbolPainter = new SymbolPainter({
    symbols: loadTypeface('noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf'),
    letters: loadTypeface('work-sans/700Bold/WorkSans_700Bold.ttf'),
  });
  const chart = buildChart(['e']);
  const scene = createScene({ ...chart, threads: [{ ...chart.threads[0], symbol }] }, { symbolPainter });

  const inkedRows = [...Array(CELL_SIZE).keys()].filter(
    (row) => scene.getColor(0.5, row / CELL_SIZE) === LIGHT_THEME.colors.inkDark,
  );

  expect(Math.abs((inkedRows[0] + inkedRows.at(-1) + 1) / 2 - CELL_SIZE / 2)).toBeLessThanOrEqual(1);
});

test('a scene still draws its stitches after its tiles are disposed', () => {
  const { builder } = createScene(buildChart(['b']));
  const { lower } = builder.build(createRequest(0, 0, 1), []);

  builder.invalidateAll();

  const surface = Skia.Surface.Make(1, 1);
  surface.getCanvas().drawPicture(lower);
  expect(readPixel(surface, { x: 0, y: 0 })).toBe(RED);
});

test('panning over a whole chart keeps a bounded number of tiles', () => {
  const { builder } = createScene(generateChart({ width: 384, height: 384 }));

  for (let row = 0; row < 12; row += 2) {
    for (let column = 0; column < 12; column += 2) builder.build(createRequest(column, row), []);
  }

  expect(builder.tileCount).toBe(4 + SPARE_TILE_LIMIT);
});
