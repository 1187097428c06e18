import type { FastifyInstance } from 'fastify';
import { createTransport } from 'nodemailer';
import type { Config } from '../readConfig';

const SMTP_TIMEOUT_MS = 10_000;

/** Sends in the background, so that a response neither waits for SMTP nor reveals an address. */
export type SendMail = (mail: { to: string; subject: string; text: string }) => void;

export function createMailer(app: FastifyInstance, config: Config): SendMail | null {
  if (!config.SMTP_URL) return null;
  const url = new URL(config.SMTP_URL);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: config.MAIL_FROM });
  return (mail) => {
    transport.sendMail(mail).catch((err: unknown) => app.log.error({ err }, 'Mail was not sent'));
  };
}
