import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateProfile } from '../../__tests__/support/accountBuilders.js';
import { getTimeBeforePickup } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchNotifications, fetchResource } from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

/** The reminder also has a WhatsApp row, which the inbox must omit. */
async function createDriverWithTwoNotifications() {
  const { driver } = await createTransfer(context, 'taken');
  await updateProfile(context, driver, { whatsappOptIn: true });
  await context.runMonitorAt(getTimeBeforePickup(90));
  return driver;
}

test('pages through the push notifications, newest first', async () => {
  const driver = await createDriverWithTwoNotifications();

  const firstPage = await fetchResource(context, driver, '/notifications', { limit: 1 });
  const secondPage = await fetchResource(context, driver, '/notifications', { cursor: firstPage.nextCursor });

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ kind }) => kind),
    ['confirm_reminder', 'assigned'],
  );
});

const READ_REQUEST_CASES = {
  'all notifications without ids': { getIds: () => undefined, expectedUnreadCount: 0 },
  'the notifications in ids': { getIds: ([{ id }]) => [id], expectedUnreadCount: 1 },
  'nothing for empty ids': { getIds: () => [], expectedUnreadCount: 2 },
};

for (const [description, { getIds, expectedUnreadCount }] of Object.entries(READ_REQUEST_CASES)) {
  test(`marks ${description}`, async () => {
    const driver = await createDriverWithTwoNotifications();
    const { items } = await fetchResource(context, driver, '/notifications');

    await context.sendRequest('POST', '/notifications/read', { user: driver, body: { ids: getIds(items) } });

    assert.equal((await fetchResource(context, driver, '/notifications')).unreadCount, expectedUnreadCount);
  });
}

test("does not mark another user's notification", async () => {
  const { driver, poster } = await createTransfer(context, 'taken');
  const [{ id }] = await fetchNotifications(context, driver, 'assigned');

  await context.sendRequest('POST', '/notifications/read', { user: poster, body: { ids: [id] } });

  assert.equal((await fetchResource(context, driver, '/notifications')).unreadCount, 1);
});
