import { randomUUID } from 'node:crypto';

import type { components } from '../src/api/schema.generated';
import type { UploadRequest } from '../src/services/uploader/uploader';
import type { TestServices } from './services/createTestServices';

type Schemas = components['schemas'];
type HandoverStatus = Schemas['HandoverStatus'];

export const CONNECTION = {
  serverUrl: 'https://handover.example.com',
  uploadKey: 'test-upload-key-0001',
};

/** Given in local time, so that it displays the same in every time zone. */
const EXPIRES_AT = new Date('2099-02-07T12:00').toISOString();

export function createErrorResponse(status: number, code: Schemas['ErrorCode']) {
  return { status, body: JSON.stringify({ error: { code, message: code } }) };
}

/** Never answers, and rejects on abort as a transport does. */
export function waitForAbort({ signal }: { signal: AbortSignal }) {
  return new Promise<never>((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/** Answers `fetch` and the uploader of `services` in memory. e2e/links.spec.ts runs the real server. */
export function installFakeServer(services: TestServices) {
  const handovers = new Map<string, HandoverStatus>();

  function addHandover(changes: Partial<HandoverStatus> = {}) {
    const handover: HandoverStatus = {
      id: randomUUID(),
      status: 'uploading',
      acknowledgement: null,
      createdAt: '2027-01-08T12:00:00.000Z',
      expiresAt: EXPIRES_AT,
      revokedAt: null,
      ...changes,
    };
    handovers.set(handover.id, handover);
    const url = `${CONNECTION.serverUrl}/h/link-${handovers.size}`;
    return { ...handover, url, managementToken: `token-${handover.id}` };
  }

  function handleRequest(url: string, authorization: string | null | undefined) {
    if (server.isOffline) throw new TypeError('Network request failed');
    const [resource, id, action] = new URL(url).pathname.split('/').slice(2);
    if (id === undefined) {
      if (authorization !== `Bearer ${server.uploadKey}`) {
        return createErrorResponse(401, 'invalid_upload_key');
      }
      return resource === 'connection'
        ? { status: 200, body: '{"service":"megohm","maxPdfBytes":104857600}' }
        : { status: 201, body: JSON.stringify(addHandover()) };
    }

    const handover = handovers.get(id);
    if (!handover) return createErrorResponse(404, 'handover_not_found');
    if (authorization !== `Bearer token-${id}`) {
      return createErrorResponse(401, 'invalid_management_token');
    }
    if (action === 'pdf') handover.status = 'awaiting';
    if (action === 'revoke') {
      Object.assign(handover, { status: 'revoked', revokedAt: '2027-01-09T12:00:00.000Z' });
    }
    return { status: 200, body: JSON.stringify(handover) };
  }

  const server = {
    isOffline: false,
    uploadKey: CONNECTION.uploadKey,
    handovers,
    addHandover,
    listStatuses: () => [...handovers.values()].map((handover) => handover.status),
    receiveUpload: async ({ url, headers }: UploadRequest) =>
      handleRequest(url, headers.Authorization),
    fetch: jest.fn(async ({ url, headers }: Request): Promise<Response> => {
      const { status, body } = handleRequest(url, headers.get('Authorization'));
      return new Response(body, { status });
    }),
  };
  Object.assign(globalThis, { fetch: server.fetch });
  services.uploader.uploadFile.mockImplementation(server.receiveUpload);
  return server;
}
