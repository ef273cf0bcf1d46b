import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

// The system may empty the cache directory. Paths are derived from the id, because iOS moves the app's container.
const getDirectory = () => new Directory(Paths.document, 'evidence');
const getFile = (photoId) => new File(getDirectory(), `${photoId}.jpg`);

/** The loader applies the EXIF orientation, and only ever scales down. */
async function compressPhoto(uri) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_EDGE_PIXELS, maxHeight: MAX_EDGE_PIXELS });
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }).finally(() => image.release());
}

export const photoStore = {
  async savePhoto(photoId, { uri }) {
    const compressedPhoto = await compressPhoto(uri);
    getDirectory().create({ idempotent: true });
    await new File(compressedPhoto.uri).move(getFile(photoId));
  },

  getPhotoUri: (photoId) => getFile(photoId).uri,

  /** Returns a file part for React Native's FormData, or null if the file is gone. */
  findUploadPart(photoId) {
    const file = getFile(photoId);
    return file.exists ? { uri: file.uri, name: `${photoId}.jpg`, type: 'image/jpeg' } : null;
  },

  async deletePhoto(photoId) {
    const file = getFile(photoId);
    if (file.exists) {
      file.delete();
    }
  },
};
