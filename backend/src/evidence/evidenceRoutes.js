import multipart from '@fastify/multipart';
import { createOptionalSchema, idSchema, instantSchema, latitudeSchema, longitudeSchema } from '@kerbline/domain';
import { z } from 'zod';
import { createNumericTextSchema, idParamsSchema } from '../http/commonSchemas.js';
import { ApiError } from '../http/errors.js';
import { evidenceResponseSchema } from '../jobs/jobResponses.js';
import { downloadPhoto } from './downloadPhoto.js';
import { PhotoSize } from './photoFiles.js';
import { uploadEvidence } from './uploadEvidence.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 256 };

const uploadSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  assignmentId: createOptionalSchema(idSchema),
  takenAt: instantSchema,
  lat: createOptionalSchema(createNumericTextSchema(latitudeSchema)),
  lng: createOptionalSchema(createNumericTextSchema(longitudeSchema)),
  photo: z.instanceof(Buffer, { error: 'required' }).meta({ type: 'string', format: 'binary' }),
});

const photoQuerySchema = z.object({ size: z.enum(PhotoSize).default(PhotoSize.FULL) });

const PHOTO_RESPONSE = { content: { 'image/jpeg': { schema: z.string().meta({ format: 'binary' }) } } };

async function readMultipartBody(request) {
  const entries = [];
  try {
    for await (const part of request.parts()) {
      entries.push([part.fieldname, part.file ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new ApiError(413, 'photo_too_large', `photo exceeds ${MAX_PHOTO_BYTES} bytes`);
    }
    throw new ApiError(400, 'malformed_request', `Cannot read the multipart body: ${error.message}`);
  }
  request.body = Object.fromEntries(entries);
}

export async function registerEvidenceRoutes(app, context) {
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.post('/jobs/:id/evidence', {
    schema: {
      consumes: ['multipart/form-data'],
      params: idParamsSchema,
      body: uploadSchema,
      response: { 200: evidenceResponseSchema, 201: evidenceResponseSchema },
    },
    preValidation: readMultipartBody,
    handler: async ({ user, params, body }, reply) => {
      const { evidence, isCreated } = await uploadEvidence(context, user, params.id, body);
      return reply.code(isCreated ? 201 : 200).send(evidence);
    },
  });

  app.get('/evidence/:id/photo', {
    schema: { params: idParamsSchema, querystring: photoQuerySchema, response: { 200: PHOTO_RESPONSE } },
    handler: async ({ user, params, query }, reply) => {
      const bytes = await downloadPhoto(context, user, params.id, query.size);
      return reply.type('image/jpeg').send(bytes);
    },
  });
}
