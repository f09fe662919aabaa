import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { buildNewHandover, buildPdf } from '../../dev/sampleData.js';
import { DEV_UPLOAD_KEY } from '../../dev/settings.js';

export const SAMPLE_PDF = buildPdf(2000);

const SAMPLE_FORM = { decision: 'received', name: 'Dana Client', company: 'Acme', comment: '' };

/** Makes the requests of the app and of a recipient's browser over a real socket. */
export class TestClient {
  constructor(private readonly origin: string) {}

  send(path, { token = undefined, headers = {}, ...options } = {}) {
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    return fetch(this.origin + path, {
      ...options,
      headers: { ...authorization, ...headers },
      redirect: 'manual',
    });
  }

  postHandover(body, token = DEV_UPLOAD_KEY) {
    return this.send('/api/handovers', {
      method: 'POST',
      token,
      headers: { 'Content-Type': 'application/json' },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  async createHandover(overrides = {}, pdf = SAMPLE_PDF) {
    const response = await this.postHandover(buildNewHandover(pdf, overrides));
    if (!response.ok) throw new Error(`createHandover failed: ${await response.text()}`);
    const handover = await response.json();
    return { ...handover, linkPath: new URL(handover.url).pathname };
  }

  uploadPdf({ id, managementToken }, body = SAMPLE_PDF) {
    const headers = { 'Content-Type': 'application/pdf' };
    return this.send(`/api/handovers/${id}/pdf`, {
      method: 'PUT',
      token: managementToken,
      headers,
      body,
    });
  }

  /** Opens an upload whose body the test writes. Without `contentLength` it is sent chunked. */
  startUpload({ id, managementToken }, contentLength?) {
    const stream = request(`${this.origin}/api/handovers/${id}/pdf`, { method: 'PUT' });
    stream.setHeader('Authorization', `Bearer ${managementToken}`);
    if (contentLength) stream.setHeader('Content-Length', contentLength);
    stream.flushHeaders();
    const result = new Promise((resolve) => {
      stream.on('error', (error) => resolve({ error }));
      stream.on('response', async (response) => {
        resolve({ status: response.statusCode, code: (await json(response)).error?.code });
        stream.destroy();
      });
    });
    return { stream, result };
  }

  async publishHandover(overrides = {}, pdf = SAMPLE_PDF) {
    const handover = await this.createHandover(overrides, pdf);
    const response = await this.uploadPdf(handover, pdf);
    if (!response.ok) throw new Error(`uploadPdf failed: ${await response.text()}`);
    return handover;
  }

  requestStatus({ id, managementToken }) {
    return this.send(`/api/handovers/${id}`, { token: managementToken });
  }

  async getStatus(handover) {
    return (await this.requestStatus(handover)).json();
  }

  revokeHandover({ id, managementToken }) {
    return this.send(`/api/handovers/${id}/revoke`, { method: 'POST', token: managementToken });
  }

  openLink({ linkPath }) {
    return this.send(linkPath);
  }

  downloadPdf({ linkPath }) {
    return this.send(`${linkPath}/pdf`);
  }

  submitForm({ linkPath }, fields = {}) {
    return this.send(linkPath, {
      method: 'POST',
      body: new URLSearchParams({ ...SAMPLE_FORM, ...fields }),
    });
  }
}
