import { randomUUID } from 'node:crypto';
import { Role } from '@kerbline/domain';
import { hash as hashPassword } from '@node-rs/argon2';
import { isDuplicateKeyError } from '../database/connection.js';
import { runTransaction } from '../database/transaction.js';
import { ConflictError } from '../http/errors.js';
import { getProfile } from './profile.js';
import { startSession } from './sessions.js';
import { insertUser } from './userRepository.js';

export async function registerUser(context, { password, companyName, ...fields }) {
  const user = {
    ...fields,
    id: randomUUID(),
    passwordHash: await hashPassword(password),
    companyName: fields.role === Role.AGENCY ? companyName : null,
    createdAt: context.clock.now(),
  };
  try {
    await runTransaction(context, ({ database }) => insertUser(database, user));
  } catch (error) {
    throw isDuplicateKeyError(error) ? new ConflictError('email_taken', 'An account with this email exists') : error;
  }
  return { token: await startSession(context, user.id), user: await getProfile(context, user.id) };
}
