import { apiRouter } from './router.js';

apiRouter.openAPIRegistry.registerComponent('securitySchemes', 'uploadKey', {
  type: 'http',
  scheme: 'bearer',
  description: "The team's upload key",
});

apiRouter.openAPIRegistry.registerComponent('securitySchemes', 'managementToken', {
  type: 'http',
  scheme: 'bearer',
  description: 'The token returned when the handover was created',
});

export const openApiDocument: object = apiRouter.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Megohm handover server', version: '1.0.0' },
});
