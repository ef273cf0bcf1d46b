// Importing this module loads the optional .env file at the repository root. Variables that are already set are kept.
import { existsSync } from 'node:fs';
import path from 'node:path';

const ENV_FILE_PATH = path.join(import.meta.dirname, '../.env');

if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}
