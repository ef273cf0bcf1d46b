import { getMinutesBetween, MINUTES_PER_DAY, MINUTES_PER_HOUR, subtractMinutes } from '@kerbline/domain';
import { BusTopic } from '../realtime/eventBus.js';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  findSession,
  insertSession,
  updateSessionLastUse,
} from './sessionRepository.js';
import { generateToken, hashToken } from './tokens.js';
import { updateUser } from './userRepository.js';

const SESSION_IDLE_TIMEOUT_MINUTES = 90 * MINUTES_PER_DAY;

// Avoids a write on every request.
const LAST_USE_RESOLUTION_MINUTES = MINUTES_PER_HOUR;

/** Returns the new session's token. */
export async function startSession({ database, clock }, userId) {
  const token = generateToken();
  await insertSession(database, { tokenHash: hashToken(token), userId, lastUsedAt: clock.now() });
  return token;
}

/** Returns `{ id, role, tokenHash }` for the user of `token`, or null if it is unknown or expired. */
export async function authenticateToken({ database, clock }, token) {
  const tokenHash = hashToken(token);
  const session = await findSession(database, tokenHash);
  if (!session) {
    return null;
  }
  const idleMinutes = getMinutesBetween(session.lastUsedAt, clock.now());
  if (idleMinutes >= SESSION_IDLE_TIMEOUT_MINUTES) {
    return null;
  }
  if (idleMinutes >= LAST_USE_RESOLUTION_MINUTES) {
    await updateSessionLastUse(database, tokenHash, clock.now());
  }
  return { id: session.userId, role: session.role, tokenHash };
}

export async function endSession({ database, eventBus }, user) {
  await updateUser(database, user.id, { pushToken: null });
  await deleteSession(database, user.tokenHash);
  eventBus.publish(BusTopic.SESSIONS_REVOKED, { userId: user.id, tokenHash: user.tokenHash });
}

export function deleteExpiredSessions({ database, clock }) {
  return deleteSessionsUnusedSince(database, subtractMinutes(clock.now(), SESSION_IDLE_TIMEOUT_MINUTES));
}
