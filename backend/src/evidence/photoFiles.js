import sharp from 'sharp';
import { ApiError, ValidationError } from '../http/errors.js';

export const PhotoSize = Object.freeze({ FULL: 'full', THUMBNAIL: 'thumbnail' });

const MAX_PIXEL_COUNT = 50_000_000;
const FULL_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 320;

// JPEG and PNG. Checking them first keeps uploads away from sharp's other decoders, such as SVG.
const ACCEPTED_SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'];

function rejectInvalidPhoto() {
  throw new ValidationError({ photo: 'invalid' }, { photo: 'expected a complete JPEG or PNG image' });
}

/** sharp writes no EXIF or other metadata unless it is asked to. */
function encodeJpeg(bytes, edgePixels) {
  return sharp(bytes)
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

async function assertAcceptedImage(bytes) {
  const header = bytes.toString('hex', 0, 8);
  if (!ACCEPTED_SIGNATURES.some((signature) => header.startsWith(signature))) {
    rejectInvalidPhoto();
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(rejectInvalidPhoto);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'photo_too_large',
      `photo has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT}`,
    );
  }
}

function getFileKey(storageKey, size) {
  return `${storageKey}.${size}.jpg`;
}

/** Decodes an upload completely, and stores an upright JPEG without metadata in each PhotoSize. */
export async function writePhoto(storage, storageKey, bytes) {
  await assertAcceptedImage(bytes);
  const fullJpeg = await encodeJpeg(bytes, FULL_EDGE_PIXELS).catch(rejectInvalidPhoto);
  const thumbnailJpeg = await encodeJpeg(fullJpeg, THUMBNAIL_EDGE_PIXELS);
  const results = await Promise.allSettled([
    storage.writeFile(getFileKey(storageKey, PhotoSize.FULL), fullJpeg),
    storage.writeFile(getFileKey(storageKey, PhotoSize.THUMBNAIL), thumbnailJpeg),
  ]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    // On a nearly full disk, each retry would otherwise leave another partial photo.
    await removePhoto(storage, storageKey);
    throw failure.reason;
  }
}

export function readPhoto(storage, storageKey, size) {
  return storage.readFile(getFileKey(storageKey, size));
}

/** Never rejects, because a failure only leaves an unreferenced file. */
export async function removePhoto(storage, storageKey) {
  await Promise.allSettled(Object.values(PhotoSize).map((size) => storage.removePath(getFileKey(storageKey, size))));
}
