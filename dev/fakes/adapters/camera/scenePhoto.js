import { fromByteArray } from 'base64-js';
import UPNG from 'upng-js';
import { SCENE_HEIGHT, SCENE_SHAPES, SCENE_WIDTH } from './sceneShapes';

const SCALE = 2;
const WIDTH = SCENE_WIDTH * SCALE;
const HEIGHT = SCENE_HEIGHT * SCALE;

let scenePhoto;

function toPixel(hexColor) {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
  return new Uint32Array(Uint8Array.of(...channels, 255).buffer)[0];
}

function drawShape(pixels, [color, ...geometry]) {
  const [x, y, width, height, radius = 0] = geometry.map((length) => length * SCALE);
  const pixel = toPixel(color);
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1) {
    const cornerDepth = Math.max(0, radius - Math.min(rowIndex, height - 1 - rowIndex) - 0.5);
    const inset = Math.round(radius - Math.sqrt(radius ** 2 - cornerDepth ** 2));
    const rowStart = (y + rowIndex) * WIDTH + x;
    pixels.fill(pixel, rowStart + inset, rowStart + width - inset);
  }
}

// Jest has no canvas, so the shapes are rasterised here.
function renderScene() {
  const pixels = new Uint32Array(WIDTH * HEIGHT);
  SCENE_SHAPES.forEach((shape) => drawShape(pixels, shape));
  const pngBytes = new Uint8Array(UPNG.encode([pixels.buffer], WIDTH, HEIGHT, 0));
  return { uri: `data:image/png;base64,${fromByteArray(pngBytes)}`, width: WIDTH, height: HEIGHT };
}

/** Returns the scene as `{ uri, width, height }`, where `uri` holds a PNG. */
export function getScenePhoto() {
  scenePhoto ??= renderScene();
  return scenePhoto;
}
