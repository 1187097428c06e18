import type { FastifyInstance } from 'fastify';
import type { Config } from './readConfig';
import type { Database } from './database/schema';
import type { SendMail } from './mail/createMailer';

export interface ServerContext {
  app: FastifyInstance;
  config: Config;
  database: Database;
  /** Null without SMTP_URL. */
  sendMail: SendMail | null;
}
