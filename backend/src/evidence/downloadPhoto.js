import { NotFoundError } from '../http/errors.js';
import { getJobAccess } from '../jobs/jobAccess.js';
import { canSeeRecord } from '../jobs/visibility.js';
import { findEvidence } from './evidenceRepository.js';
import { readPhoto } from './photoFiles.js';

async function canSeeEvidence(context, user, evidence) {
  try {
    return canSeeRecord(await getJobAccess(context, user, evidence.jobId), evidence);
  } catch (error) {
    // The error for a hidden job names its id, which would reveal that the photo exists.
    if (error instanceof NotFoundError) {
      return false;
    }
    throw error;
  }
}

/** Returns the JPEG bytes of a photo in the PhotoSize `size`. */
export async function downloadPhoto(context, user, evidenceId, size) {
  const evidence = await findEvidence(context.database, evidenceId);
  const isVisible = evidence && (await canSeeEvidence(context, user, evidence));
  const bytes = isVisible && (await readPhoto(context.gateways.evidenceStorage, evidence.storageKey, size));
  if (!bytes) {
    throw new NotFoundError('Evidence', evidenceId);
  }
  return bytes;
}
