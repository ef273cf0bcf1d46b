import { endOffer, fetchJob } from './jobApi';

/** Ends the offer of the poster's job `jobId`, and resolves to the updated job. */
export async function withdrawOffer(jobId) {
  await endOffer(jobId);
  return fetchJob(jobId);
}
