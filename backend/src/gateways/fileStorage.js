import fs from 'node:fs/promises';
import path from 'node:path';
import { ServiceUnavailableError } from '../http/errors.js';

async function syncDirectory(directory) {
  const handle = await fs.open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function toUnavailableError(error) {
  return new ServiceUnavailableError(`EVIDENCE_DIRECTORY is unavailable (${error.code})`, { cause: error });
}

/** Stores files under `rootDirectory`. A key is `directory/name`, and is never supplied by a client. */
export function createFileStorage(rootDirectory) {
  return {
    /** Resolves once the file and its directory entries would survive a power failure. */
    async writeFile(key, bytes) {
      const filePath = path.join(rootDirectory, key);
      try {
        await fs.mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
        await fs.writeFile(filePath, bytes, { flush: true, mode: 0o600 });
        // Windows cannot sync a directory.
        if (process.platform !== 'win32') {
          await Promise.all([path.dirname(filePath), rootDirectory].map(syncDirectory));
        }
      } catch (error) {
        throw toUnavailableError(error);
      }
    },

    /** Resolves to null if no file has `key`. */
    async readFile(key) {
      try {
        return await fs.readFile(path.join(rootDirectory, key));
      } catch (error) {
        if (error.code === 'ENOENT') {
          return null;
        }
        throw toUnavailableError(error);
      }
    },

    /** Removes a file, or a directory with its files. */
    removePath: (key) => fs.rm(path.join(rootDirectory, key), { recursive: true, force: true }),
  };
}
