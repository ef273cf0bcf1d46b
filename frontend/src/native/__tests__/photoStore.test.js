import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { photoStore } from '../photoStore';

// jest-expo supplies an in-memory file system.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const CAMERA_PHOTO = { uri: 'file:///cache/raw.jpg' };

async function writeCompressedFile() {
  const file = new File(Paths.cache, 'compressed.jpg');
  file.create();
  return { uri: file.uri };
}

beforeEach(() => {
  const image = { saveAsync: writeCompressedFile, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
});

test('limits both edges to 1600 px', async () => {
  await photoStore.savePhoto('photo-1', CAMERA_PHOTO);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(CAMERA_PHOTO.uri, { maxWidth: 1600, maxHeight: 1600 });
});

test('uploads a saved photo from the document directory', async () => {
  await photoStore.savePhoto('photo-2', CAMERA_PHOTO);

  expect(photoStore.findUploadPart('photo-2')).toEqual({
    uri: new File(Paths.document, 'evidence/photo-2.jpg').uri,
    name: 'photo-2.jpg',
    type: 'image/jpeg',
  });
});

test('has no upload part for a deleted photo', async () => {
  await photoStore.savePhoto('photo-3', CAMERA_PHOTO);

  await photoStore.deletePhoto('photo-3');

  expect(photoStore.findUploadPart('photo-3')).toBeNull();
});

test('accepts the deletion of a photo that is already gone', async () => {
  await expect(photoStore.deletePhoto('unknown')).resolves.toBeUndefined();
});
