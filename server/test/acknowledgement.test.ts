import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { readPage } from './support/responses.js';
import { sendUnderRowLock } from './support/rowLock.js';

describe('acknowledging a handover', () => {
  it.for(['received', 'changesRequested'])(
    'reports %s with who, when and the comment',
    async (decision, { client }) => {
      const handover = await client.publishHandover();
      await client.submitForm(handover, {
        decision,
        name: ' Zoë O’Neil ',
        comment: 'Label DB-03.\r\nThanks',
      });

      expect(await client.getStatus(handover)).toMatchObject({
        status: decision,
        acknowledgement: {
          decision,
          name: 'Zoë O’Neil',
          company: 'Acme',
          comment: 'Label DB-03.\nThanks',
          acknowledgedAt: '2027-01-08T02:00:00.000Z',
        },
      });
    },
  );

  it('replaces the form with a receipt and keeps the PDF available', async ({ client }) => {
    const handover = await client.publishHandover();
    await client.submitForm(handover);

    const page = await readPage(client.openLink(handover));
    expect(page.getTexts('#acknowledgement h2')).toEqual(['Received']);
    expect(page.getTexts('#acknowledgement dd')).toEqual([
      'Dana Client',
      'Acme',
      '8 Jan 2027, 02:00 UTC',
    ]);
    expect((await client.downloadPdf(handover)).status).toBe(200);
  });

  it('keeps the first acknowledgement and returns the second comment', async ({ client }) => {
    const handover = await client.publishHandover();
    await client.submitForm(handover);
    const page = await readPage(
      client.submitForm(handover, { decision: 'changesRequested', comment: 'Retest' }),
    );

    expect(page.status).toBe(409);
    expect(page.getTexts('[role=alert]')[0]).toContain('your response was not recorded');
    expect(page.getTexts('figure blockquote')).toEqual(['Retest']);
    expect(await client.getStatus(handover)).toMatchObject({ status: 'received' });
  });

  it('records one of two simultaneous acknowledgements on two instances', async ({
    client,
    startInstance,
    pool,
  }) => {
    const { client: secondClient } = await startInstance();
    const handover = await client.publishHandover();

    const responses = await sendUnderRowLock(pool, () => [
      client.submitForm(handover, { name: 'First' }),
      secondClient.submitForm(handover, { name: 'Second' }),
    ]);

    const statuses = responses.map((response) => response.status);
    const { acknowledgement } = await client.getStatus(handover);
    expect([acknowledgement.name, ...statuses]).toBeOneOf([
      ['First', 303, 409],
      ['Second', 409, 303],
    ]);
  });

  it('confirms both requests of a double tap', async ({ client }) => {
    const handover = await client.publishHandover();
    const responses = await Promise.all([client.submitForm(handover), client.submitForm(handover)]);
    expect(responses.map((response) => response.status)).toEqual([303, 303]);
  });
});

describe('an invalid form', () => {
  it.for([
    ['name', 'Enter your name.', { name: '  ' }],
    ['name', 'Use 200 characters or fewer.', { name: 'x'.repeat(201) }],
    ['company', 'Use 200 characters or fewer.', { company: 'x'.repeat(201) }],
    ['decision', 'Choose Received or Changes requested.', { decision: 'accept' }],
    ['comment', 'Say what needs to change.', { decision: 'changesRequested' }],
    ['comment', 'Use 2000 characters or fewer.', { comment: 'x'.repeat(2001) }],
  ])('marks %s with "%s"', async ([field, message, fields], { client }) => {
    const handover = await client.publishHandover();
    const page = await readPage(client.submitForm(handover, fields));

    expect(page.status).toBe(422);
    expect(page.getTexts(`#${field}-error`)).toEqual([message]);
    expect(await client.getStatus(handover)).toMatchObject({ status: 'awaiting' });
  });

  it('shows every error at once', async ({ client }) => {
    const handover = await client.publishHandover();
    const page = await readPage(
      client.submitForm(handover, { name: '', decision: 'changesRequested' }),
    );
    expect(page.getTexts('.field-error')).toEqual([
      'Enter your name.',
      'Say what needs to change.',
    ]);
  });

  it('keeps what was entered', async ({ client }) => {
    const handover = await client.publishHandover();
    const page = await readPage(
      client.submitForm(handover, { name: '', decision: 'changesRequested', comment: 'Retest' }),
    );

    expect(page.getValues('#company')).toEqual(['Acme']);
    expect(page.getValues('[checked]')).toEqual(['changesRequested']);
    expect(page.getTexts('textarea')).toEqual(['Retest']);
  });

  it('is refused past the body limit', async ({ client }) => {
    const handover = await client.publishHandover();
    const page = await readPage(client.submitForm(handover, { comment: 'x'.repeat(300_000) }));
    expect(page.status).toBe(413);
    expect(page.getTexts('h1')).toEqual(['Your response is too long']);
  });
});
