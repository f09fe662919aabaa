import createClient, { type Client } from 'openapi-fetch';
import type { z } from 'zod';

import type { Link, LinkState } from '../domain/link';
import type { Uploader, UploadRequest } from '../services/uploader/uploader';
import type { ApiResult } from './apiResult';
import { connectionSchema, createdHandoverSchema, linkStateSchema } from './responseSchemas';
import type { components, paths } from './schema.generated';
import { sendRequest } from './sendRequest';
import type { ServerConnection } from './serverConnection';

const REQUEST_TIMEOUT_MS = 15_000;

/** Counts from the last progress, so that a slow upload can take as long as it needs. */
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

type Schemas = components['schemas'];
export type NewHandover = Schemas['NewHandover'];

interface FetchOptions {
  signal: AbortSignal;
  parseAs: 'text';
  redirect: 'manual';
}

type Operation = (
  client: Client<paths>,
  options: FetchOptions,
) => Promise<{ data?: string; error?: unknown; response: Response }>;

function createAuthorization(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function callApi<Data>(
  { serverUrl, token, signal }: { serverUrl: string; token: string; signal?: AbortSignal },
  schema: z.ZodType<Data>,
  operation: Operation,
): Promise<ApiResult<Data>> {
  const client = createClient<paths>({ baseUrl: serverUrl, headers: createAuthorization(token) });
  return sendRequest({
    schema,
    signal,
    timeoutMs: REQUEST_TIMEOUT_MS,
    async send(requestSignal) {
      // A redirect could take `token` to another address. React Native's Request drops `redirect`,
      // and openapi-fetch restores it for Expo's fetch only if it is an option of the call.
      const options: FetchOptions = { signal: requestSignal, parseAs: 'text', redirect: 'manual' };
      const { data, error, response } = await operation(client, options);
      return { status: response.status, body: data ?? error };
    },
  });
}

export function testConnection({
  serverUrl,
  uploadKey,
}: ServerConnection): Promise<ApiResult<z.infer<typeof connectionSchema>>> {
  return callApi({ serverUrl, token: uploadKey }, connectionSchema, (client, options) =>
    client.GET('/api/connection', { ...options }),
  );
}

export function createHandover(
  { serverUrl, uploadKey }: ServerConnection,
  body: NewHandover,
  signal: AbortSignal,
): Promise<ApiResult<Schemas['CreatedHandover']>> {
  const request = { serverUrl, token: uploadKey, signal };
  return callApi(request, createdHandoverSchema, (client, options) =>
    client.POST('/api/handovers', { ...options, body }),
  );
}

export function getHandoverStatus(link: Link): Promise<ApiResult<LinkState>> {
  const { id, serverUrl, managementToken } = link;
  return callApi({ serverUrl, token: managementToken }, linkStateSchema, (client, options) =>
    client.GET('/api/handovers/{id}', { ...options, params: { path: { id } } }),
  );
}

export function revokeHandover(link: Link): Promise<ApiResult<LinkState>> {
  const { id, serverUrl, managementToken } = link;
  return callApi({ serverUrl, token: managementToken }, linkStateSchema, (client, options) =>
    client.POST('/api/handovers/{id}/revoke', { ...options, params: { path: { id } } }),
  );
}

/** Bypasses `fetch`, which would load the file into memory and report no progress. */
export function uploadPdf(
  uploader: Uploader,
  { id, serverUrl, managementToken }: Link,
  { fileUri, signal, onProgress }: Pick<UploadRequest, 'fileUri' | 'signal' | 'onProgress'>,
): Promise<ApiResult<LinkState>> {
  return sendRequest({
    schema: linkStateSchema,
    signal,
    timeoutMs: UPLOAD_IDLE_TIMEOUT_MS,
    send: (requestSignal, restartTimeout) =>
      uploader.uploadFile({
        url: `${serverUrl}/api/handovers/${id}/pdf`,
        fileUri,
        headers: { ...createAuthorization(managementToken), 'Content-Type': 'application/pdf' },
        signal: requestSignal,
        onProgress(sentByteCount, totalByteCount) {
          restartTimeout();
          onProgress(sentByteCount, totalByteCount);
        },
      }),
  });
}
