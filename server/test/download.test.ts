import { describe, expect, onTestFinished, vi } from 'vitest';
import { buildPdf, buildSheet } from '../dev/sampleData.js';
import { it } from './support/fixtures.js';
import { readBytes } from './support/responses.js';

describe('downloading a PDF', () => {
  it('names a single sheet by its number and revision', async ({ client }) => {
    const response = await client.downloadPdf(await client.publishHandover());
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-length': '2000',
      'content-disposition': 'attachment; filename="TS-270108-K4Q9-rev1.pdf"',
      'cache-control': 'no-store',
    });
  });

  it.for([
    ['Café stage 2', 'Handover-Cafe-stage-2.pdf'],
    ['../a"\r\nSet-Cookie: b', 'Handover-a-Set-Cookie-b.pdf'],
    ['配電盤', 'Handover.pdf'],
  ])('names the pack %j %s', async ([title, fileName], { client }) => {
    const handover = await client.publishHandover({ title, sheets: [buildSheet(), buildSheet()] });
    const { headers } = await client.downloadPdf(handover);
    expect(headers.get('Content-Disposition')).toBe(`attachment; filename="${fileName}"`);
  });

  it('fails when a chunk is missing', async ({ client, pool }) => {
    // The Node adapter reports an aborted response stream on the console.
    onTestFinished(vi.spyOn(console, 'error').mockReturnValue().mockRestore);
    const handover = await client.publishHandover({}, buildPdf(700_000));
    await pool.query('delete from pdf_chunks where chunk_index = 2');
    await expect(readBytes(client.downloadPdf(handover))).rejects.toThrow(TypeError);
  });
});
