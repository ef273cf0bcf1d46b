import { credentialsSchema, profileChangesSchema, registrationSchema, Role, vehicleSchema } from '@kerbline/domain';
import { emptyResponseSchema } from '../http/commonSchemas.js';
import { sessionResponseSchema, userResponseSchema, vehicleResponseSchema } from './accountResponses.js';
import { getProfile, saveVehicle, updateProfile } from './profile.js';
import { registerUser } from './registerUser.js';
import { endSession } from './sessions.js';
import { signIn } from './signIn.js';

export function registerAccountRoutes(app, context) {
  app.post('/auth/register', {
    config: { isPublic: true },
    schema: { body: registrationSchema, response: { 201: sessionResponseSchema } },
    handler: async (request, reply) => reply.code(201).send(await registerUser(context, request.body)),
  });

  app.post('/auth/login', {
    config: { isPublic: true },
    schema: { body: credentialsSchema, response: { 200: sessionResponseSchema } },
    handler: (request) => signIn(context, request.body),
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
