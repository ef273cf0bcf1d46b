import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { PlaceKind } from '@kerbline/domain';
import { memoize } from './memoize.js';

const SCRIPT_PATH = fileURLToPath(new URL('./printAirports.js', import.meta.url));

/** A child process reads the data packages, because importing them here would keep about 80 MB resident. */
export const getAirports = memoize(() => {
  const output = execFileSync(process.execPath, [SCRIPT_PATH], { encoding: 'utf8', maxBuffer: Infinity });
  return JSON.parse(output).map((airport) => ({ kind: PlaceKind.AIRPORT, ...airport }));
});
