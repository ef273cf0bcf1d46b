import { findUser } from '@kerbline/backend/src/accounts/userRepository.js';
import { sendAtRiskAlerts } from '@kerbline/backend/src/dispatch/deadlines.js';
import { PhotoSize, readPhoto, writePhoto } from '@kerbline/backend/src/evidence/photoFiles.js';
import { ConflictError } from '@kerbline/backend/src/http/errors.js';
import { findJob } from '@kerbline/backend/src/jobs/jobRepository.js';
import { scheduleDelivery } from '@kerbline/backend/src/notifications/deliverNotifications.js';
import {
  getMinutesBetween,
  getMinutesUntilPickup,
  isOverdue,
  isTerminal,
  JobEventType,
  JobStatus,
  MIN_LEAD_MINUTES,
  subtractMinutes,
} from '@kerbline/domain';
import { createAdjustableClock } from '../fakes/adjustableClock.js';
import { createFakeGateways } from '../fakes/gateways/index.js';
import { getDemoJobId, listDemoEvidence, listDemoJobs, markDemoNotificationsRead } from './demoJobRepository.js';
import { renderDemoPhoto } from './demoPhotos.js';
import { buildCancellationStep } from './demoSteps.js';
import { listLiveScenarios } from './liveScenarios.js';
import { runScenario, runStep } from './runScenario.js';
import { listHistoryScenarios, listPoolScenarios, listUpcomingScenarios } from './scheduledScenarios.js';
import { seedAccounts } from './seedAccounts.js';
import { seedPayouts } from './seedPayouts.js';

const SCENARIO_SOURCES = [listHistoryScenarios, listLiveScenarios, listUpcomingScenarios, listPoolScenarios];
const UNREAD_NOTIFICATION_AGE_MINUTES = 120;

/** Completes or cancels `job` shortly after its last change. */
async function finishJob(context, job) {
  const poster = await findUser(context.database, job.posterId);
  const driver = job.driverId && (await findUser(context.database, job.driverId));
  const offsetMinutes = getMinutesBetween(job.pickupAt, job.updatedAt) + 1;
  const isOnBoard = job.status === JobStatus.PICKED_UP;
  const step = isOnBoard ? { type: JobEventType.DROPPED_OFF, offsetMinutes } : buildCancellationStep(offsetMinutes);
  await runStep(context, { job, poster, driver }, step);
}

/** A person's use of a demo account can forbid a scenario, for example by taking a job at the same time. */
async function runScenarioIfAllowed(context, scenario, now) {
  try {
    await runScenario(context, scenario, now);
  } catch (error) {
    if (!(error instanceof ConflictError)) {
      throw error;
    }
    context.logger.warn(`Skipped the demo job "${scenario.key}": ${error.code}`);
    const job = await findJob(context.database, scenario.id);
    if (job) {
      await finishJob(context, job);
    }
  }
}

/** The evidence directory is temporary, so the database can outlive it. */
async function restoreMissingPhotos({ database, gateways }) {
  for (const { storageKey, eventType } of await listDemoEvidence(database)) {
    if (!(await readPhoto(gateways.evidenceStorage, storageKey, PhotoSize.THUMBNAIL))) {
      await writePhoto(gateways.evidenceStorage, storageKey, await renderDemoPhoto(eventType));
    }
  }
}

function isPostable(scenario, now) {
  return scenario.steps.length > 0 || getMinutesUntilPickup(scenario, now) >= MIN_LEAD_MINUTES;
}

async function seedJobs(context, users, now) {
  const scenarios = SCENARIO_SOURCES.flatMap((listScenarios) => listScenarios(users, now));
  const scenariosById = new Map(scenarios.map((scenario) => [getDemoJobId(scenario), scenario]));
  const existingJobs = await listDemoJobs(context.database);
  const existingIds = new Set(existingJobs.map(({ id }) => id));

  const staleJobs = existingJobs.filter((job) => (scenariosById.has(job.id) ? isOverdue(job, now) : !isTerminal(job)));
  for (const job of staleJobs) {
    await finishJob(context, job);
  }
  for (const [id, scenario] of scenariosById) {
    if (!existingIds.has(id) && isPostable(scenario, now)) {
      await runScenarioIfAllowed(context, { ...scenario, id }, now);
    }
  }
}

/** Adds the demo data that is missing for the current day, and finishes the demo jobs of earlier days. */
export async function seedDemoData(appContext) {
  const now = appContext.clock.now();
  // With its own clock and gateways, the seed leaves the server's time and gateway log untouched.
  const context = {
    ...appContext,
    clock: createAdjustableClock({ startTime: now, isRunning: false }),
    gateways: { ...appContext.gateways, ...createFakeGateways() },
  };
  await restoreMissingPhotos(context);
  const users = await seedAccounts(context);
  await seedJobs(context, users, now);

  context.clock.setTime(now);
  await seedPayouts(context, [users.lanternBay, users.bastion]);
  await sendAtRiskAlerts(context);
  const sentBefore = subtractMinutes(now, UNREAD_NOTIFICATION_AGE_MINUTES);
  await markDemoNotificationsRead(context.database, { sentBefore, readAt: now });
  scheduleDelivery(context);
  await context.backgroundTasks.waitUntilIdle();
}
