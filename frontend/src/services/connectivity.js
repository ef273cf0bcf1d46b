import { createStore } from './createStore';

/** Whether the backend is reachable. The network adapter sets it as a hint, and the outcome of each request corrects it. */
export const isOnlineStore = createStore(true);
