import { getConfirmationDeadline, getLocalTime, Language, NotificationKind } from '@kerbline/domain';

const DEFAULT_TIMEOUT_MS = 10_000;
const LOCALES_BY_LANGUAGE = { [Language.ENGLISH]: 'en-GB', [Language.TURKISH]: 'tr-TR' };
const PICKUP_TIME_FORMAT = { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' };

/** Returns the values of the placeholders in the templates that docs/deployment.md lists. */
function listTemplateValues({ kind, language, details }) {
  const { pickupArea, dropoffArea, pickupAt, tz } = details;
  const pickupTime = new Date(pickupAt).toLocaleString(LOCALES_BY_LANGUAGE[language], {
    ...PICKUP_TIME_FORMAT,
    timeZone: tz,
  });
  const values = [`${pickupArea} → ${dropoffArea}`, pickupTime];
  if (kind === NotificationKind.CONFIRM_REMINDER) {
    values.push(getLocalTime(getConfirmationDeadline(details), tz));
  }
  // WhatsApp rejects a value that has a line break, a tab or a long run of spaces.
  return values.map((value) => value.replace(/\s+/g, ' '));
}

function buildRequestBody(message) {
  const parameters = listTemplateValues(message).map((text) => ({ type: 'text', text }));
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: message.phone,
    type: 'template',
    template: {
      name: `kerbline_${message.kind}`,
      language: { policy: 'deterministic', code: message.language },
      components: [{ type: 'body', parameters }],
    },
  };
}

/** MessageGateway for the WhatsApp Cloud API. `apiUrl` includes the Graph API version. */
export function createWhatsappMessageGateway({ apiUrl, phoneNumberId, accessToken, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  return {
    /** Resolves when WhatsApp has accepted `{ phone, language, kind, jobId, details }`, which is not yet delivery. */
    async send(message) {
      const response = await fetch(`${apiUrl}/${phoneNumberId}/messages`, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify(buildRequestBody(message)),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const body = await response.json().catch(() => null);
      if (!response.ok || !body?.messages?.length) {
        // The error's own message can quote the access token, so only its code and trace id are logged.
        const { code = 'none', fbtrace_id: traceId = 'none' } = body?.error ?? {};
        throw new Error(`WhatsApp accepted no message: status ${response.status}, code ${code}, trace id ${traceId}`);
      }
    },
  };
}
