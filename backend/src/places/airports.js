// A child process reads the data packages, because importing them here would keep about 80 MB resident.
import { execFile, execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { PlaceKind } from '@kerbline/domain';

const SCRIPT_PATH = fileURLToPath(new URL('./printAirports.js', import.meta.url));
const OUTPUT_OPTIONS = { encoding: 'utf8', maxBuffer: Infinity };

let airports;

function parseAirports(json) {
  return JSON.parse(json).map((airport) => ({ kind: PlaceKind.AIRPORT, ...airport }));
}

/** Loads the airports without blocking, so that the caller can work meanwhile. */
export async function preloadAirports() {
  const { stdout } = await promisify(execFile)(process.execPath, [SCRIPT_PATH], OUTPUT_OPTIONS);
  airports ??= parseAirports(stdout);
}

export function getAirports() {
  airports ??= parseAirports(execFileSync(process.execPath, [SCRIPT_PATH], OUTPUT_OPTIONS));
  return airports;
}
