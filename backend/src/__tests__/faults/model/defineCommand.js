// The model is the last state that passed the invariants, with `now`. The reference rules predict each command from it.
import * as fc from 'fast-check';
import { assertInvariants } from '../invariants.js';
import { readSystemState } from '../systemState.js';

export const DRIVER_COUNT = 3;
export const driverIndexArbitrary = fc.nat(DRIVER_COUNT - 1);

export async function readModel(system) {
  return { ...(await readSystemState(system)), now: system.clock.now() };
}

export function findById(rows, id) {
  return rows.find((row) => row.id === id);
}

export function isSuccess(response) {
  return response.status < 300;
}

/**
 * Returns an arbitrary of fast-check commands. `parameters` maps names to arbitraries.
 *
 * - `listTargets(model)` returns what the command can act on. One is chosen as `input.target`.
 * - `execute(system, input)` resolves to a result.
 * - `verify({ before, after, result }, input)` asserts what the rules predict, and returns true if the command succeeded.
 */
export function defineCommand(name, { parameters = {}, listTargets = () => [null], execute, verify }) {
  return fc.record({ ...parameters, targetIndex: fc.nat(99) }).map((values) => ({
    toString: () => `${name}(${JSON.stringify(values)})`,
    check: (model) => listTargets(model).length > 0,

    async run(model, system) {
      const targets = listTargets(model);
      const input = { ...values, target: targets[values.targetIndex % targets.length] };
      const result = await execute(system, input);
      const after = await readModel(system);
      assertInvariants(after);
      system.outcomes.push({ name, hasSucceeded: verify({ before: model, after, result }, input) });
      Object.assign(model, after);
    },
  }));
}
