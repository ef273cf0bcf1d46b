import { createTransport } from 'nodemailer';

// nodemailer's own timeouts are up to 10 minutes, which a shutdown would wait for.
const DEFAULT_URL_OPTIONS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** MailGateway for the server at `url`. Query parameters of the URL are nodemailer's SMTP options. */
export function createSmtpMailGateway({ url, from }) {
  const transportUrl = new URL(url);
  transportUrl.search = new URLSearchParams({
    ...DEFAULT_URL_OPTIONS,
    ...Object.fromEntries(transportUrl.searchParams),
  });
  const transport = createTransport(transportUrl.href, { from });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ to, subject, text });
    },
  };
}
