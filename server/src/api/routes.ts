import { createRoute, z } from '@hono/zod-openapi';
import type { ErrorCode } from '../domain/errors.js';
import { MAX_JSON_BYTES } from '../domain/limits.js';
import { limitBodySize } from '../http/bodyLimit.js';
import { requireUploadKey } from './authentication.js';
import {
  connectionSchema,
  createdHandoverSchema,
  errorSchema,
  handoverStatusSchema,
  newHandoverSchema,
} from './schemas.js';

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

function describeJson<Schema>(schema: Schema, description: string): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

function describeErrors(...codes: ErrorCode[]): JsonContent<typeof errorSchema> {
  return describeJson(errorSchema, codes.join(', '));
}

const commonErrors = {
  429: describeErrors('rate_limited'),
  500: describeErrors('internal_error'),
  503: describeErrors('database_unavailable'),
};

const managementErrors = {
  ...commonErrors,
  400: describeErrors('invalid_request'),
  401: describeErrors('invalid_management_token'),
  404: describeErrors('handover_not_found'),
};

const params = z.object({ id: z.uuid() });

export const getHealthRoute = createRoute({
  operationId: 'getHealth',
  summary: 'Check that the instance can reach its database',
  method: 'get',
  path: '/health',
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }), 'The instance is healthy'),
    503: describeErrors('database_unavailable'),
  },
});

export const testConnectionRoute = createRoute({
  operationId: 'testConnection',
  summary: 'Identify the server and check the upload key',
  method: 'get',
  path: '/api/connection',
  security: [{ uploadKey: [] }],
  middleware: [requireUploadKey] as const,
  responses: {
    ...commonErrors,
    200: describeJson(connectionSchema, 'The upload key is valid'),
    401: describeErrors('invalid_upload_key'),
  },
});

export const createHandoverRoute = createRoute({
  operationId: 'createHandover',
  summary: 'Create a handover, whose PDF must follow within an hour',
  method: 'post',
  path: '/api/handovers',
  security: [{ uploadKey: [] }],
  middleware: [requireUploadKey, limitBodySize(MAX_JSON_BYTES)] as const,
  request: {
    body: { ...describeJson(newHandoverSchema, "What the recipient's page shows"), required: true },
  },
  responses: {
    ...commonErrors,
    201: describeJson(
      createdHandoverSchema,
      'The link and the token, which are returned only once',
    ),
    400: describeErrors('invalid_request'),
    401: describeErrors('invalid_upload_key'),
    413: describeErrors('pdf_too_large', 'request_too_large'),
  },
});

export const uploadPdfRoute = createRoute({
  operationId: 'uploadPdf',
  summary: 'Upload the PDF as the raw request body (idempotent)',
  method: 'put',
  path: '/api/handovers/{id}/pdf',
  security: [{ managementToken: [] }],
  request: {
    params,
    body: {
      required: true,
      content: { 'application/pdf': { schema: { type: 'string', format: 'binary' } } },
    },
  },
  responses: {
    ...managementErrors,
    200: describeJson(handoverStatusSchema, 'The PDF is stored and the link opens'),
    400: describeErrors('invalid_request', 'upload_interrupted'),
    410: describeErrors('handover_expired', 'handover_revoked'),
    413: describeErrors('pdf_too_large'),
    422: describeErrors('invalid_pdf', 'checksum_mismatch'),
  },
});

export const getHandoverStatusRoute = createRoute({
  operationId: 'getHandoverStatus',
  summary: 'Get the status and the acknowledgement',
  method: 'get',
  path: '/api/handovers/{id}',
  security: [{ managementToken: [] }],
  request: { params },
  responses: { ...managementErrors, 200: describeJson(handoverStatusSchema, 'The current status') },
});

export const revokeHandoverRoute = createRoute({
  operationId: 'revokeHandover',
  summary: 'Revoke the link and delete the PDF (idempotent)',
  method: 'post',
  path: '/api/handovers/{id}/revoke',
  security: [{ managementToken: [] }],
  request: { params },
  responses: {
    ...managementErrors,
    200: describeJson(handoverStatusSchema, '`revoked`, or `expired` if the link expired first'),
  },
});
