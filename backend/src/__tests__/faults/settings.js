// docs/reliability.md describes these variables.

function readInteger(name, defaultValue) {
  const value = Number(process.env[name] || defaultValue);
  if (!Number.isSafeInteger(value) || value < 1) {
    throw new RangeError(`${name} must be a positive integer, got "${process.env[name]}"`);
  }
  return value;
}

export const FAULT_SEED = readInteger('FAULT_SEED', 20270112);
export const MODEL_COMMAND_COUNT = readInteger('MODEL_COMMAND_COUNT', 300);
export const KILL_COUNT = readInteger('KILL_COUNT', 3);
export const DISCONNECT_COUNT = readInteger('DISCONNECT_COUNT', 6);
export const FUZZ_RUN_COUNT = readInteger('FUZZ_RUN_COUNT', 20);

// A parser call costs far less than a request.
export const PARSER_PROPERTY_OPTIONS = { seed: FAULT_SEED, numRuns: 10 * FUZZ_RUN_COUNT };

export const RAISED_REQUEST_LIMITS = { perSession: 1_000_000, perAddress: 1_000_000 };

/** For `t.waitFor`. The timeout only ends a test that would never pass. */
export const RECOVERY_WAIT_OPTIONS = { timeout: 60_000 };
