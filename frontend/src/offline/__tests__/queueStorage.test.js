import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueueStorage } from '../queueStorage';

const STORAGE_KEY = 'offlineQueue:user-1';

function appendItem(storage, item) {
  return storage.updateItems((items) => [...items, item]);
}

async function readStoredQueue() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
}

test('stores items with the format version', async () => {
  await appendItem(createQueueStorage('user-1'), { id: 'a' });

  expect(await readStoredQueue()).toEqual({ formatVersion: 1, items: [{ id: 'a' }] });
});

test('keeps the concurrent writes of two instances', async () => {
  await Promise.all(['a', 'b'].map((id) => appendItem(createQueueStorage('user-1'), { id })));

  expect((await readStoredQueue()).items).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('publishes nothing when a write fails', async () => {
  const storage = createQueueStorage('user-1');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));

  await expect(appendItem(storage, { id: 'a' })).rejects.toThrow('The disk is full');

  expect(storage.itemsStore.getValue()).toEqual([]);
});

test.each(['{"formatVersion":1,"ite', '{"formatVersion":2,"items":[]}'])(
  'backs up the unreadable value %s',
  async (json) => {
    await AsyncStorage.setItem(STORAGE_KEY, json);

    await appendItem(createQueueStorage('user-1'), { id: 'a' });

    expect(await AsyncStorage.getItem(`${STORAGE_KEY}:unreadable`)).toBe(json);
  },
);

test('drops an event that was sent long ago', async () => {
  const storage = createQueueStorage('user-1');
  await appendItem(storage, { id: 'a', state: 'sent', sentAt: 0 });

  await storage.loadItems();

  expect(storage.itemsStore.getValue()).toEqual([]);
});
