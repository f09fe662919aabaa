import { PREVIEW_PORT } from '../../dev/server/previewPort';
import { DEV_DATABASE_URL } from '../../server/dev/settings';

// The port and the database follow the preview's port, so that several checkouts can test at once.
export const SERVER_PORT = PREVIEW_PORT + 600;

const databaseUrl = new URL(process.env.DATABASE_URL ?? DEV_DATABASE_URL);
databaseUrl.pathname = `/megohm_e2e_${PREVIEW_PORT}`;
export const DATABASE_URL = databaseUrl.href;
