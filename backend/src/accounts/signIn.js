import { hashSync as hashPasswordSync, verify as verifyPassword } from '@node-rs/argon2';
import { ApiError } from '../http/errors.js';
import { getProfile } from './profile.js';
import { startSession } from './sessions.js';
import { generateToken } from './tokens.js';
import { findUserByEmail } from './userRepository.js';

// Verified for an unknown email, so that the response time does not reveal whether it is registered.
const UNMATCHABLE_PASSWORD_HASH = hashPasswordSync(generateToken());

export async function signIn(context, { email, password }) {
  const user = await findUserByEmail(context.database, email);
  const isPasswordValid = await verifyPassword(user?.passwordHash ?? UNMATCHABLE_PASSWORD_HASH, password);
  if (!isPasswordValid) {
    throw new ApiError(401, 'invalid_credentials', 'The email and password do not match an account');
  }
  return { token: await startSession(context, user.id), user: await getProfile(context, user.id) };
}
