import { once } from 'node:events';
import { createServer, type OutgoingHttpHeaders, request } from 'node:http';
import type { AddressInfo } from 'node:net';

import { handlePdfRequest } from './handlePdfRequest';

jest.mock('./renderPdf', () => ({ renderPdf: async () => '%PDF' }));

const server = createServer((incomingRequest, response) =>
  handlePdfRequest(incomingRequest, response, () => response.writeHead(404).end()),
);

async function postWithHeaders(headers: OutgoingHttpHeaders) {
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const options = { method: 'POST', agent: false, headers: { origin, ...headers } };
  const [response] = await once(request(`${origin}/preview/pdf`, options).end(), 'response');
  response.destroy();
  return response.statusCode;
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

it.each([
  ['a same-origin request', 200, {}],
  ['another origin', 403, { origin: 'https://other.test' }],
  ['a body of unknown length', 411, { 'transfer-encoding': 'chunked' }],
  ['a body above 14 MiB', 413, { 'content-length': 14_680_065 }],
])('answers %s with status %i', async (_name, expectedStatus, headers) => {
  expect(await postWithHeaders(headers)).toBe(expectedStatus);
});
