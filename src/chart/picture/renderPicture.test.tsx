import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { createDoneMask, setStitchDone, StitchShape, type Chart } from '@/domain/pattern';
import { buildChart, generateChart } from '@dev/charts';

import { renderPicture } from './renderPicture';

const FABRIC = [0xf7, 0xf2, 0xe8];
const RED = [0xe3, 0x1d, 0x42];
const CELL_SIZE = 48;

/** `getColor` takes cells from the top left corner of the stitched area. */
async function drawChart(chart: Chart, doneIndices: number[] = [], maxSide = 1000) {
  const doneMask = createDoneMask(chart.stitches.count);
  doneIndices.forEach((index) => setStitchDone(doneMask, index, true));
  const picture = await renderPicture(chart, doneMask, { maxSide });
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(picture.pngBytes))!;
  const [width, height] = [image.width(), image.height()];
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  const margin = picture.isFullCoverage ? 0 : CELL_SIZE / 2;
  const getColor = (x: number, y: number) => {
    const offset = 4 * (Math.floor(margin + y * CELL_SIZE) * width + Math.floor(margin + x * CELL_SIZE));
    return [...pixels.slice(offset, offset + 3)];
  };
  return { ...picture, width, height, getColor };
}

test('draws a done cross in the color of its thread', async () => {
  const { getColor } = await drawChart(buildChart(['b.b']), [0]);

  expect(getColor(0.5, 0.5)).toEqual(RED);
});

test('fades a cross that is not done toward the fabric', async () => {
  const { getColor } = await drawChart(buildChart(['b.b']), [0]);

  expect(getColor(2.5, 0.5)).toEqual(
    RED.map((channel, index) => Math.round(0.3 * channel + 0.7 * FABRIC[index])),
  );
});

test('draws a project without progress in full color', async () => {
  const { getColor } = await drawChart(buildChart(['b.b']));

  expect(getColor(2.5, 0.5)).toEqual(RED);
});

test("shows the file's cloth color in an empty cell", async () => {
  const { getColor } = await drawChart(buildChart(['b.b'], { clothRgb: '#102030' }));

  expect(getColor(1.5, 0.5)).toEqual([0x10, 0x20, 0x30]);
});

test('draws a half stitch along one diagonal only', async () => {
  const stitches = [{ shape: StitchShape.HalfSlash, thread: 'b', x: 1, y: 0 }];
  const { getColor } = await drawChart(buildChart(['a..a'], { stitches }));

  expect([getColor(1.75, 0.25), getColor(1.2, 0.2)]).toEqual([RED, FABRIC]);
});

test.each([
  ['a backstitch', StitchShape.Line, [1, 0.5, 3, 0.5]],
  ['a French knot', StitchShape.Knot, [2, 0.5]],
  ['a bead', StitchShape.Bead, [2, 0.5]],
])('draws %s at its position', async (_name, shape, points) => {
  const { getColor } = await drawChart(buildChart(['a..a'], { stitches: [{ shape, thread: 'b', points }] }));

  expect(getColor(2, 0.5)).toEqual(RED);
});

test('crops the empty cells around the design', async () => {
  const { width, height, getColor } = await drawChart(buildChart(['.....', '..aa.', '..ab.', '.....']));

  expect([width, height, getColor(1.5, 1.5)]).toEqual([2 * CELL_SIZE, 2 * CELL_SIZE, RED]);
});

test('scales down a chart that has more cells than the picture has pixels', async () => {
  const { width, height } = await drawChart(generateChart({ width: 200, height: 100 }), [], 50);

  expect([width, height]).toEqual([50, 25]);
});

test('rejects when its signal has aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const rendering = renderPicture(buildChart(['a']), createDoneMask(1), {
    maxSide: 10,
    signal: controller.signal,
  });

  await expect(rendering).rejects.toMatchObject({ name: 'AbortError' });
});
