import { HubConnectionBuilder } from '@microsoft/signalr';
import { act } from '@testing-library/react-native';

/** Replaces the SignalR connection. `emitEvent(name, payload)` delivers an event to the app. */
export function installFakeHub({ isReachable = true } = {}) {
  const handlersByEvent = {};
  const connection = {
    state: 'Disconnected',
    on(eventName, handler) {
      handlersByEvent[eventName] = handler;
    },
    onclose() {},
    async start() {
      if (!isReachable) {
        throw new Error('The hub is unreachable');
      }
      connection.state = 'Connected';
    },
    async stop() {},
  };
  jest.spyOn(HubConnectionBuilder.prototype, 'build').mockReturnValue(connection);

  return { emitEvent: (eventName, payload) => act(async () => handlersByEvent[eventName](payload)) };
}
