import path from 'node:path';
import { JobEventType } from '@kerbline/domain';
import sharp from 'sharp';

const photosByFileName = new Map();

/** Resolves to the JPEG bytes of the drawing that stands in for the photo of an event. */
export function renderDemoPhoto(eventType) {
  const fileName = eventType === JobEventType.PROBLEM ? 'arrivalsHall.svg' : 'hotelEntrance.svg';
  if (!photosByFileName.has(fileName)) {
    const filePath = path.join(import.meta.dirname, 'photos', fileName);
    photosByFileName.set(fileName, sharp(filePath).jpeg({ quality: 95 }).toBuffer());
  }
  return photosByFileName.get(fileName);
}
