import { addEventListener, configure } from '@react-native-community/netinfo';

// By default NetInfo polls a Google server. The app's own requests already show whether the backend is reachable.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener` with whether the phone has a network, and returns the unsubscribe function. Unknown counts as yes. */
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
