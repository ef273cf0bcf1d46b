import { createFakeFeeGateway } from './fakeFeeGateway.js';

/** Returns a gateway whose `send` appends `toMessage(...arguments)` to `sentMessages`. */
function createRecordingGateway(toMessage = (message) => message) {
  const sentMessages = [];
  return {
    sentMessages,
    async send(...sendArguments) {
      sentMessages.push(toMessage(...sendArguments));
    },
  };
}

function createFakePushGateway() {
  const registeredTokens = [];
  return {
    ...createRecordingGateway((userId, kind, jobId) => ({ userId, kind, jobId })),
    registeredTokens,
    async register(token) {
      registeredTokens.push(token);
    },
  };
}

export function createFakeGateways() {
  return {
    fee: createFakeFeeGateway(),
    push: createFakePushGateway(),
    message: createRecordingGateway(),
    mail: createRecordingGateway(),
  };
}
