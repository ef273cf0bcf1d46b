import { fromByteArray } from 'base64-js';
import { apiClient } from './apiClient';

const UPLOAD_TIMEOUT_MS = 120_000;

/** `photo` is a FormData file part. The backend reads the text fields first, so it is appended last. */
export function uploadEvidence(jobId, { id, eventId, assignmentId, takenAt, lat, lng, photo }, requestOptions) {
  const formData = new FormData();
  for (const [name, value] of Object.entries({ id, eventId, assignmentId, takenAt, lat, lng })) {
    if (value !== undefined && value !== null) {
      formData.append(name, String(value));
    }
  }
  formData.append('photo', photo);
  return apiClient.post(`/jobs/${jobId}/evidence`, formData, { timeout: UPLOAD_TIMEOUT_MS, ...requestOptions });
}

/** Resolves to a data URI. Image's own loader would keep the photo in a disk cache that outlives the session. */
export async function fetchEvidencePhoto(evidenceId, size) {
  const bytes = await apiClient.get(`/evidence/${evidenceId}/photo`, { params: { size }, responseType: 'arraybuffer' });
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
}
