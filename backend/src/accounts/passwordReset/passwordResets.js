import { randomUUID } from 'node:crypto';
import { addMinutes, MINUTES_PER_HOUR } from '@kerbline/domain';
import { hash as hashPassword } from '@node-rs/argon2';
import { runTransaction } from '../../database/transaction.js';
import { BusTopic, publishAfterCommit } from '../../realtime/eventBus.js';
import { deleteUserSessions } from '../sessionRepository.js';
import { generateToken, hashToken } from '../tokens.js';
import { findUserByEmail, lockUser, updateUser } from '../userRepository.js';
import {
  deletePasswordResetsExpiredAt,
  deleteUserPasswordResets,
  findUnexpiredPasswordReset,
  insertPasswordReset,
} from './passwordResetRepository.js';
import { TEXTS_BY_LANGUAGE } from './passwordResetTexts.js';

const TOKEN_LIFETIME_MINUTES = MINUTES_PER_HOUR;

async function sendResetMail({ config, database, clock, gateways }, user) {
  const token = generateToken();
  const expiresAt = addMinutes(clock.now(), TOKEN_LIFETIME_MINUTES);
  await insertPasswordReset(database, { tokenHash: hashToken(token), userId: user.id, expiresAt });
  const { subject, introduction, closing } = TEXTS_BY_LANGUAGE[user.language].mail;
  const link = `${config.publicUrl}/reset-password?token=${token}`;
  await gateways.mail.send({ to: user.email, subject, text: [introduction, link, closing].join('\n\n') });
}

/** The mail is sent in the background, so that neither the response nor its timing reveals a registered email. */
export async function requestPasswordReset(context, email) {
  const user = await findUserByEmail(context.database, email);
  if (user && !user.anonymizedAt) {
    context.backgroundTasks.schedule(`reset mail ${randomUUID()}`, () => sendResetMail(context, user));
  }
}

/** Returns `{ userId, language }`, or undefined if `token` is unknown, used or expired. */
export function findPasswordReset({ database, clock }, token) {
  return findUnexpiredPasswordReset(database, hashToken(token), clock.now());
}

/** Sets the password and revokes every token of its user. Returns false if `token` is unknown, used or expired. */
export async function resetPassword(context, { token, password }) {
  const passwordReset = await findPasswordReset(context, token);
  if (!passwordReset) {
    return false;
  }
  const { userId } = passwordReset;
  const passwordHash = await hashPassword(password);
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockUser(database, userId);
    // A concurrent request may have used the token meanwhile.
    if (!(await findPasswordReset(transaction, token))) {
      return false;
    }
    await deleteUserPasswordResets(database, userId);
    await deleteUserSessions(database, userId);
    await updateUser(database, userId, { passwordHash, pushToken: null });
    publishAfterCommit(transaction, BusTopic.SESSIONS_REVOKED, { userId });
    return true;
  });
}

export function deleteExpiredPasswordResets({ database, clock }) {
  return deletePasswordResetsExpiredAt(database, clock.now());
}
