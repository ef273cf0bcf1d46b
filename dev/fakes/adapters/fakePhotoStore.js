import { toByteArray } from 'base64-js';

/** Keeps PNG data URIs as properties of `storage`. With a browser's `localStorage` they survive a page reload. */
export function createFakePhotoStore(storage = {}) {
  const toKey = (photoId) => `photo:${photoId}`;
  return {
    async savePhoto(photoId, { uri }) {
      storage[toKey(photoId)] = uri;
    },
    getPhotoUri: (photoId) => storage[toKey(photoId)],
    findUploadPart(photoId) {
      const base64 = storage[toKey(photoId)]?.split(',')[1];
      return base64 ? new Blob([toByteArray(base64)], { type: 'image/png' }) : null;
    },
    async deletePhoto(photoId) {
      delete storage[toKey(photoId)];
    },
  };
}
