import { buildConfirmedJob, buildTakenJob, NOW } from '../../__tests__/support/builders';
import { applyQueuedEvents } from '../applyQueuedEvents';

function buildEventItem(job, eventType, overrides = {}) {
  return { id: 'event-1', kind: 'event', state: 'pending', eventType, job, payload: { at: NOW }, ...overrides };
}

test('advances the status by a pending stage, and marks its event', () => {
  const job = buildConfirmedJob('en_route');

  const result = applyQueuedEvents(job, [buildEventItem(job, 'picked_up')]);

  expect(result).toMatchObject({ status: 'picked_up', events: [{ type: 'picked_up', isQueued: true }] });
});

test('leaves a job unconfirmed while its confirmation is pending', () => {
  const job = buildTakenJob();

  const result = applyQueuedEvents(job, [buildEventItem(job, 'arriving')]);

  expect(result).toMatchObject({ status: 'taken', arrivalConfirmedAt: null, isConfirmationQueued: true });
});

test('applies a sent event to a cached copy that predates it', () => {
  const job = buildTakenJob({ version: 2 });

  const result = applyQueuedEvents(job, [buildEventItem(job, 'arriving', { state: 'sent', jobVersion: 3 })]);

  expect(result.status).toBe('arriving');
});

test('ignores a sent event of an earlier version, such as one from a previous assignment', () => {
  const job = buildTakenJob({ version: 5 });

  const result = applyQueuedEvents(job, [buildEventItem(job, 'arriving', { state: 'sent', jobVersion: 3 })]);

  expect(result).toBe(job);
});

test('does not repeat a pending event that the backend already has', () => {
  const job = buildConfirmedJob('picked_up', { events: [{ id: 'event-1', type: 'picked_up' }] });

  expect(applyQueuedEvents(job, [buildEventItem(job, 'picked_up')])).toBe(job);
});

test('ignores a rejected event', () => {
  const job = buildConfirmedJob('en_route');

  expect(applyQueuedEvents(job, [buildEventItem(job, 'picked_up', { state: 'rejected' })])).toBe(job);
});

test('ignores a pending stage of a cancelled job', () => {
  const job = buildConfirmedJob('cancelled');

  expect(applyQueuedEvents(job, [buildEventItem(job, 'picked_up')]).status).toBe('cancelled');
});

test('ignores a confirmation that was queued during an earlier assignment', () => {
  const job = buildTakenJob({ assignmentId: 'second-assignment' });
  const item = buildEventItem(job, 'arriving', { payload: { at: NOW, assignmentId: 'first-assignment' } });

  expect(applyQueuedEvents(job, [item])).toEqual(job);
});
