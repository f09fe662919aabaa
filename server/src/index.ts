import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer, waitForShutdownSignal } from './server.js';
import { createServices } from './services.js';

const config = parseConfig(process.env);
const services = createServices(config, createLogger(config.LOG_LEVEL));
const server = await startServer(createApp(services), services);

await waitForShutdownSignal();
await server.stop();
