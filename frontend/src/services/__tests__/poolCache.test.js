import { buildJob } from '../../__tests__/support/builders';
import { applyChangeToPages } from '../poolCache';

const earlyJob = buildJob({ pickupAt: '2027-01-12T10:00:00Z', version: 3 });
const lateJob = buildJob({ pickupAt: '2027-01-12T18:00:00Z' });

function buildChange(job) {
  return { jobId: job.id, version: job.version, job };
}

test('moves an edited job to its new position', () => {
  const pages = [{ items: [earlyJob, lateJob], nextCursor: null }];
  const editedJob = { ...earlyJob, version: 4, pickupAt: '2027-01-12T19:00:00Z' };

  expect(applyChangeToPages(pages, buildChange(editedJob), {})[0].items).toEqual([lateJob, editedJob]);
});

test('ignores an event that is older than the cached job', () => {
  const pages = [{ items: [earlyJob], nextCursor: null }];

  expect(applyChangeToPages(pages, { jobId: earlyJob.id, version: 2, job: null }, {})).toBe(pages);
});

test('ignores a job that does not match the filters', () => {
  const pages = [{ items: [], nextCursor: null }];

  expect(applyChangeToPages(pages, buildChange(lateJob), { date: '2027-01-13' })).toBe(pages);
});

test('omits a job that belongs to a page that is not loaded', () => {
  const pages = [{ items: [earlyJob], nextCursor: 'next' }];

  expect(applyChangeToPages(pages, buildChange(lateJob), {})).toEqual(pages);
});
