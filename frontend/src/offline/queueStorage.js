import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore } from '../services/createStore';
import { createTaskQueue } from '../services/createTaskQueue';
import { isExpired } from './queueItems';

// Unlike a cache, a queue cannot be fetched again: a new version must convert the items of the older ones.
const FORMAT_VERSION = 1;

const storedQueueSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), items: z.array(z.looseObject({})) });

// Shared by all instances, because the app and the location task can have the same queue open.
const runInOrder = createTaskQueue();

async function readItems(storageKey) {
  const json = await AsyncStorage.getItem(storageKey);
  try {
    return json === null ? [] : storedQueueSchema.parse(JSON.parse(json)).items.filter((item) => !isExpired(item));
  } catch {
    // The next write replaces the value, so a corrupt or newer one is kept for recovery.
    await AsyncStorage.setItem(`${storageKey}:unreadable`, json);
    return [];
  }
}

/** The stored items of `userId`. `itemsStore` changes only after a write has succeeded. */
export function createQueueStorage(userId) {
  const storageKey = `offlineQueue:${userId}`;
  const itemsStore = createStore([]);

  async function writeItems(getNextItems) {
    const items = getNextItems(await readItems(storageKey));
    await AsyncStorage.setItem(storageKey, JSON.stringify({ formatVersion: FORMAT_VERSION, items }));
    itemsStore.setValue(items);
  }

  /** Updates run one at a time, each on the stored result of the one before. */
  function updateItems(getNextItems) {
    return runInOrder(() => writeItems(getNextItems));
  }

  function changeItems(isMatch, getChanges) {
    return updateItems((items) => items.map((item) => (isMatch(item) ? { ...item, ...getChanges(item) } : item)));
  }

  function removeItems(isMatch) {
    return updateItems((items) => items.filter((item) => !isMatch(item)));
  }

  function loadItems() {
    return runInOrder(async () => itemsStore.setValue(await readItems(storageKey)));
  }

  return { itemsStore, loadItems, updateItems, changeItems, removeItems };
}
