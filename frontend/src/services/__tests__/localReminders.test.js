import { createFakeLocalNotifications } from '../../../../dev/fakes/adapters/fakeLocalNotifications';
import { buildTakenJob, NOW } from '../../__tests__/support/builders';
import { showServerNotification, synchronizeReminders } from '../localReminders';
import { clockOffsetStore } from '../serverClock';

const job = buildTakenJob({ pickupAt: '2027-01-12T13:30:00.000Z' });
const FIRST_REMINDER_MS = Date.parse('2027-01-12T12:00:00Z');
const SERVER_REMINDER = {
  id: 'notification-1',
  kind: 'confirm_reminder',
  jobId: job.id,
  details: { ...job, thresholdMinutes: 90 },
};

async function scheduleReminders() {
  const notifications = createFakeLocalNotifications();
  await synchronizeReminders(notifications, [job]);
  return notifications;
}

function listScheduledUtcTimes(notifications) {
  return notifications.listScheduled().map(({ timestamp }) => new Date(timestamp).toISOString().slice(11, 16));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  clockOffsetStore.setValue(0);
});
afterEach(() => jest.useRealTimers());

test('schedules reminders 90 and 70 minutes before pickup', async () => {
  const notifications = await scheduleReminders();

  expect(listScheduledUtcTimes(notifications)).toEqual(['12:00', '12:20']);
});

test("names the deadline in the job's time zone", async () => {
  const notifications = await scheduleReminders();

  expect(notifications.listScheduled()[0]).toMatchObject({ jobId: job.id, title: 'Confirm by 13:30' });
});

test('corrects for a device clock that is ten minutes slow', async () => {
  clockOffsetStore.setValue(600_000);

  const notifications = await scheduleReminders();

  expect(listScheduledUtcTimes(notifications)).toEqual(['11:50', '12:10']);
});

test('moves the reminders with the pickup time', async () => {
  const notifications = await scheduleReminders();

  await synchronizeReminders(notifications, [{ ...job, pickupAt: '2027-01-12T15:30:00.000Z' }]);

  expect(listScheduledUtcTimes(notifications)).toEqual(['14:00', '14:20']);
});

test('cancels the reminders of a job that the driver no longer has', async () => {
  const notifications = await scheduleReminders();

  await synchronizeReminders(notifications, []);

  expect(notifications.listScheduled()).toEqual([]);
});

test("drops the server's reminder after the scheduled one fired", async () => {
  const notifications = await scheduleReminders();
  notifications.showDueNotifications(FIRST_REMINDER_MS);

  await showServerNotification(notifications, SERVER_REMINDER);

  expect(notifications.listShown()).toHaveLength(1);
});

test("does not fire or reschedule a reminder after the server's copy arrived just before it", async () => {
  const notifications = await scheduleReminders();
  jest.setSystemTime(FIRST_REMINDER_MS - 1000);
  await showServerNotification(notifications, SERVER_REMINDER);

  await synchronizeReminders(notifications, [job]);
  notifications.showDueNotifications(FIRST_REMINDER_MS);

  expect(notifications.listShown()).toHaveLength(1);
});

describe('for a confirmed job', () => {
  const confirmedJob = { ...job, status: 'arriving', arrivalConfirmedAt: NOW };
  const buildAtRiskAlert = (audience) => ({
    ...SERVER_REMINDER,
    kind: 'at_risk',
    details: { ...job, audience, cause: 'not_departed' },
  });

  test('schedules only a reminder to leave, 30 minutes before pickup', async () => {
    const notifications = await scheduleReminders();

    await synchronizeReminders(notifications, [confirmedJob]);

    expect(listScheduledUtcTimes(notifications)).toEqual(['13:00']);
  });

  test("drops the server's at-risk alert after the scheduled one fired", async () => {
    const notifications = createFakeLocalNotifications();
    await synchronizeReminders(notifications, [confirmedJob]);
    notifications.showDueNotifications(Date.parse(job.pickupAt));

    await showServerNotification(notifications, buildAtRiskAlert('driver'));

    expect(notifications.listShown()).toMatchObject([{ title: 'Time to leave for the pickup' }]);
  });

  test("shows the poster's at-risk alert, which has no scheduled copy", async () => {
    const notifications = createFakeLocalNotifications();

    await showServerNotification(notifications, buildAtRiskAlert('poster'));

    expect(notifications.listShown()).toHaveLength(1);
  });
});
