import {
  forgotPasswordSchema,
  Language,
  MINUTES_PER_HOUR,
  passwordResetSchema,
  passwordSchema,
} from '@kerbline/domain';
import { z } from 'zod';
import { emptyResponseSchema } from '../../http/commonSchemas.js';
import { ApiError } from '../../http/errors.js';
import { createLimiter } from '../../http/rateLimits.js';
import { renderFormPage, renderOutcomePage } from './passwordResetPage.js';
import { findPasswordReset, requestPasswordReset, resetPassword } from './passwordResets.js';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const RESET_MAIL_LIMIT = {
  subject: 'reset mails per email',
  max: 5,
  windowMinutes: MINUTES_PER_HOUR,
  getKey: (request) => request.body.email,
};

// A browser must get a page and not a JSON error, so these fields never fail validation.
const pageInputSchema = z.object({ token: z.string().catch(''), password: z.string().catch('') });

function renderExpiredPage({ headers }) {
  const language = Object.values(Language).find((code) => headers['accept-language']?.startsWith(code));
  return renderOutcomePage(language ?? Language.ENGLISH, 'expired');
}

async function showForm(context, request) {
  const { token } = request.query;
  const passwordReset = await findPasswordReset(context, token);
  return passwordReset ? renderFormPage(passwordReset.language, { token }) : renderExpiredPage(request);
}

async function submitForm(context, request) {
  const { token, password } = request.body;
  const passwordReset = await findPasswordReset(context, token);
  if (passwordReset && !passwordSchema.safeParse(password).success) {
    return renderFormPage(passwordReset.language, { token, hasError: true });
  }
  const isSaved = passwordReset && (await resetPassword(context, { token, password }));
  return isSaved ? renderOutcomePage(passwordReset.language, 'saved') : renderExpiredPage(request);
}

export function registerPasswordResetRoutes(app, context) {
  const config = { isPublic: true };
  const resetMailLimiter = createLimiter(app, RESET_MAIL_LIMIT);

  app.post('/auth/forgot', {
    config,
    schema: { body: forgotPasswordSchema, response: { 202: emptyResponseSchema } },
    handler: async (request, reply) => {
      await resetMailLimiter.consume(request);
      await requestPasswordReset(context, request.body.email);
      return reply.code(202).send();
    },
  });

  app.post('/auth/reset', {
    config,
    schema: { body: passwordResetSchema, response: { 204: emptyResponseSchema } },
    handler: async (request, reply) => {
      if (!(await resetPassword(context, request.body))) {
        throw new ApiError(400, 'invalid_reset_token', 'token is unknown, used or expired');
      }
      return reply.code(204).send();
    },
  });

  app.get('/reset-password', {
    config,
    schema: { hide: true, querystring: pageInputSchema },
    handler: async (request, reply) => {
      const html = await showForm(context, request);
      return reply.type(HTML_CONTENT_TYPE).send(html);
    },
  });

  app.post('/reset-password', {
    config,
    schema: { hide: true, body: pageInputSchema },
    handler: async (request, reply) => {
      const html = await submitForm(context, request);
      return reply.type(HTML_CONTENT_TYPE).send(html);
    },
  });
}
