import { getNextStageType, isActive, isEvidenceRequired } from '@kerbline/domain';
import { array, assert, asyncProperty, constantFrom, nat, oneof, record } from 'fast-check';
import { buildConfirmedJob, buildTakenJob } from '../../__tests__/support/builders';
import { applyQueuedEvents } from '../applyQueuedEvents';
import { CAMERA_PHOTO, createQueueContext } from './support/queueContext';

const SEED = 20270112;
const RUN_COUNT = 300;

/** Taps a button, and notes each item that the phone acknowledged. It does not wait for the send that this starts. */
async function tapButton(scenario, job, getEventType) {
  const { queue, acknowledgedItems } = scenario;
  const type = getEventType(applyQueuedEvents(job, queue.itemsStore.getValue()));
  if (isEvidenceRequired(type)) {
    await queue.addDraftPhoto(job, type, CAMERA_PHOTO);
  }
  await queue.recordEvent(job, { type });
  const isNew = (item) => item.state !== 'draft' && !acknowledgedItems.some(({ id }) => id === item.id);
  acknowledgedItems.push(...queue.itemsStore.getValue().filter(isNew));
}

const ACTIONS = {
  tapStage: (scenario, job) => tapButton(scenario, job, (shownJob) => getNextStageType(shownJob) ?? 'resumed'),
  reportProblem: (scenario, job) => tapButton(scenario, job, () => 'problem'),
  flushQueue: ({ queue }) => queue.flushQueue(),
  disconnect({ api }) {
    api.isReachable = false;
  },
  reconnect: ({ restoreBackend }) => restoreBackend(),
  loseResponses: ({ loseResponses }) => loseResponses(),
  failRequests: ({ failRequests }) => failRequests(503, 'service_unavailable'),
  expireToken: ({ failRequests }) => failRequests(401, 'unauthenticated'),
  releaseJob: ({ backend }, { id }) =>
    isActive(backend.getJob(id)) && backend.changeJob(id, { status: 'open', driverId: null }),
  async restartApp(scenario) {
    scenario.queue.stopSending();
    scenario.queue = await scenario.openQueue();
  },
};

const stepArbitrary = record({
  actionName: oneof(
    { arbitrary: constantFrom('tapStage'), weight: 1 },
    { arbitrary: constantFrom(...Object.keys(ACTIONS)), weight: 3 },
  ),
  jobIndex: nat(1),
});

async function runScenario(jobs, steps) {
  const scenario = { ...(await createQueueContext(...jobs)), acknowledgedItems: [] };
  await scenario.queue.discardItems(scenario.queue.itemsStore.getValue());
  for (const { actionName, jobIndex } of steps) {
    await ACTIONS[actionName](scenario, jobs[jobIndex]);
  }
  await scenario.queue.flushQueue();
  scenario.restoreBackend();
  await scenario.queue.retryFailedPhotos();
  return scenario;
}

const listIds = (items) => items.map(({ id }) => id);

test('ends with every acknowledged item applied exactly once and in order, or rejected', async () => {
  const property = asyncProperty(array(stepArbitrary, { minLength: 10, maxLength: 40 }), async (steps) => {
    const jobs = [buildTakenJob(), buildConfirmedJob('arriving')];

    const { queue, backend, acknowledgedItems } = await runScenario(jobs, steps);

    const rejectedIds = listIds(queue.itemsStore.getValue().filter(({ state }) => state === 'rejected'));
    for (const { id: jobId } of jobs) {
      const expectedItems = acknowledgedItems.filter(({ id, job }) => job.id === jobId && !rejectedIds.includes(id));
      const { events, evidence } = backend.getJob(jobId);
      expect(listIds(events)).toEqual(listIds(expectedItems.filter(({ kind }) => kind === 'event')));
      expect(listIds(evidence)).toEqual(listIds(expectedItems.filter(({ kind }) => kind === 'photo')));
    }
  });

  await assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
