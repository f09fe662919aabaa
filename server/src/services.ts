import type { HttpBindings } from '@hono/node-server';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import { connectDatabase, type Database } from './database/connection.js';
import { HandoverRepository } from './database/handoverRepository.js';
import { PdfRepository } from './database/pdfRepository.js';
import { RateLimitRepository } from './database/rateLimitRepository.js';
import type { FormValues } from './pages/formValidation.js';

export interface Services {
  config: Config;
  logger: Logger;
  database: Database;
  handovers: HandoverRepository;
  pdfs: PdfRepository;
  rateLimits: RateLimitRepository;
}

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    services: Services;
    /** Set once an acknowledgement form is parsed, so that an error page can return its text. */
    submittedForm?: FormValues;
  };
}

export function createServices(config: Config, logger: Logger): Services {
  const database = connectDatabase(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    database,
    handovers: new HandoverRepository(database),
    pdfs: new PdfRepository(database),
    rateLimits: new RateLimitRepository(database),
  };
}
