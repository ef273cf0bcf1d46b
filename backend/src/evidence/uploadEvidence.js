import { randomUUID } from 'node:crypto';
import { MAX_PHOTOS_PER_ASSIGNMENT } from '@kerbline/domain';
import { runTransaction } from '../database/transaction.js';
import { ApiError, IdConflictError } from '../http/errors.js';
import {
  acceptsLateRecords,
  assertDriverMayReport,
  getAssignmentAccess,
  getJobAccess,
  getJobAccessForUpdate,
} from '../jobs/jobAccess.js';
import { publishDriverActivity } from '../jobs/publishJobChange.js';
import { countEvidence, findEvidence, insertEvidence } from './evidenceRepository.js';
import { removePhoto, writePhoto } from './photoFiles.js';

/** Returns false if `upload` is already stored, and throws if it is not allowed. */
async function checkIsNewUpload(database, access, upload) {
  const storedEvidence = await findEvidence(database, upload.id);
  if (storedEvidence?.jobId === upload.jobId && storedEvidence.uploaderId === upload.uploaderId) {
    return false;
  }
  assertDriverMayReport(access);
  if (storedEvidence) {
    throw new IdConflictError('Evidence', upload.id);
  }
  if ((await countEvidence(database, { assignmentId: access.assignment.id })) >= MAX_PHOTOS_PER_ASSIGNMENT) {
    throw new ApiError(400, 'photo_limit_reached', `An assignment has at most ${MAX_PHOTOS_PER_ASSIGNMENT} photos`);
  }
  return true;
}

/** Repeats the checks under the job's lock. Returns false if a concurrent request stored the same id. */
function insertIfNew(context, user, evidence) {
  return runTransaction(context, async (transaction) => {
    const jobAccess = await getJobAccessForUpdate(transaction, user, evidence.jobId);
    const access = getAssignmentAccess(jobAccess, evidence.assignmentId);
    const isNew = await checkIsNewUpload(transaction.database, access, evidence);
    if (isNew) {
      await insertEvidence(transaction.database, { ...evidence, isLate: acceptsLateRecords(access.assignment) });
    }
    return isNew;
  });
}

/** The files are durable before the row exists, so a crash can leave an unreferenced file but never a missing one. */
async function storeEvidence(context, user, evidence, bytes) {
  const storage = context.gateways.evidenceStorage;
  await writePhoto(storage, evidence.storageKey, bytes);
  try {
    const isCreated = await insertIfNew(context, user, evidence);
    if (!isCreated) {
      await removePhoto(storage, evidence.storageKey);
    }
    return isCreated;
  } catch (error) {
    // After a database error the commit may have succeeded, so the files must stay.
    if (error instanceof ApiError) {
      await removePhoto(storage, evidence.storageKey);
    }
    throw error;
  }
}

/** Returns `{ evidence, isCreated }`. A repeated `fields.id` stores nothing. */
export async function uploadEvidence(context, user, jobId, { photo, ...fields }) {
  const access = getAssignmentAccess(await getJobAccess(context, user, jobId), fields.assignmentId);
  const upload = { ...fields, jobId, uploaderId: user.id };
  let isCreated = false;
  if (await checkIsNewUpload(context.database, access, upload)) {
    const assignmentId = access.assignment.id;
    // One directory per assignment lets anonymisation remove unreferenced files too.
    const storageKey = `${assignmentId}/${randomUUID()}`;
    const evidence = { ...upload, assignmentId, storageKey, uploadState: 'uploaded' };
    isCreated = await storeEvidence(context, user, evidence, photo);
    await publishDriverActivity(context, jobId, user.id);
  }
  return { evidence: await findEvidence(context.database, fields.id), isCreated };
}
