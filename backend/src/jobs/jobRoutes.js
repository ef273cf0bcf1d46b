import { jobEditSchema, newJobSchema } from '@kerbline/domain';
import { idParamsSchema } from '../http/commonSchemas.js';
import { editJob } from './editJob.js';
import { getJobDetail } from './getJobDetail.js';
import { jobDetailResponseSchema } from './jobResponses.js';
import { postJob } from './postJob.js';

export function registerJobRoutes(app, context) {
  app.post('/jobs', {
    schema: { body: newJobSchema, response: { 200: jobDetailResponseSchema, 201: jobDetailResponseSchema } },
    handler: async ({ user, body }, reply) => {
      const { job, isCreated } = await postJob(context, user, body);
      return reply.code(isCreated ? 201 : 200).send(job);
    },
  });

  app.get('/jobs/:id', {
    schema: { params: idParamsSchema, response: { 200: jobDetailResponseSchema } },
    handler: ({ user, params }) => getJobDetail(context, user, params.id),
  });

  app.patch('/jobs/:id', {
    schema: { params: idParamsSchema, body: jobEditSchema, response: { 200: jobDetailResponseSchema } },
    handler: ({ user, params, body }) => editJob(context, user, params.id, body),
  });
}
