import { credentialsSchema, profileChangesSchema, registrationSchema, Role, vehicleSchema } from '@kerbline/domain';
import { emptyResponseSchema } from '../http/commonSchemas.js';
import { createLimiter, getClientAddress } from '../http/rateLimits.js';
import { sessionResponseSchema, userResponseSchema, vehicleResponseSchema } from './accountResponses.js';
import { getProfile, saveVehicle, updateProfile } from './profile.js';
import { registerUser } from './registerUser.js';
import { endSession } from './sessions.js';
import { signIn } from './signIn.js';

const FAILED_SIGN_IN_LIMIT = {
  subject: 'failed sign-ins per email and client address',
  max: 10,
  windowMinutes: 15,
  getKey: (request) => `${request.body.email} ${getClientAddress(request)}`,
};

/** Counts the attempt first, which also bounds concurrent ones, and refunds it unless the credentials were wrong. */
async function signInWithinLimit(context, limiter, request) {
  await limiter.consume(request);
  let isRejected = false;
  try {
    return await signIn(context, request.body);
  } catch (error) {
    isRejected = error.code === 'invalid_credentials';
    throw error;
  } finally {
    if (!isRejected) {
      await limiter.refund(request);
    }
  }
}

export function registerAccountRoutes(app, context) {
  const signInLimiter = createLimiter(app, FAILED_SIGN_IN_LIMIT);

  app.post('/auth/register', {
    config: { isPublic: true },
    schema: { body: registrationSchema, response: { 201: sessionResponseSchema } },
    handler: async (request, reply) => reply.code(201).send(await registerUser(context, request.body)),
  });

  app.post('/auth/login', {
    config: { isPublic: true },
    schema: { body: credentialsSchema, response: { 200: sessionResponseSchema } },
    handler: (request) => signInWithinLimit(context, signInLimiter, request),
  });

  app.post('/auth/logout', {
    schema: { response: { 204: emptyResponseSchema } },
    handler: async (request, reply) => {
      await endSession(context, request.user);
      return reply.code(204).send();
    },
  });

  app.get('/me', {
    schema: { response: { 200: userResponseSchema } },
    handler: (request) => getProfile(context, request.user.id),
  });

  app.patch('/me', {
    schema: { body: profileChangesSchema, response: { 200: userResponseSchema } },
    handler: (request) => updateProfile(context, request.user, request.body),
  });

  app.put('/me/vehicle', {
    config: { role: Role.DRIVER },
    schema: { body: vehicleSchema, response: { 200: vehicleResponseSchema } },
    handler: (request) => saveVehicle(context, request.user.id, request.body),
  });
}
