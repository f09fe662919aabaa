import { createLinkFixture, PAST_INSTANT } from '../../test/linkFixture';
import { ALL_LINKS } from '../storage/linkRepository';
import { refreshLinks, revokeLinks } from './linkOperations';

describe('refreshLinks', () => {
  it('stores a reply that arrived before the link expired', async () => {
    const { database, addLink, acknowledgeLink, readLinks } = await createLinkFixture();
    acknowledgeLink(await addLink({ expiresAt: PAST_INSTANT }));

    expect(await refreshLinks(database, ALL_LINKS)).toEqual([]);
    expect(await readLinks()).toMatchObject([{ acknowledgement: { name: 'Dana Whitlock' } }]);
  });

  it.each(['expired', 'revoked'] as const)(
    'makes no request for a link that is %s',
    async (status) => {
      const { server, database, addLink } = await createLinkFixture();
      await addLink({ status });

      await refreshLinks(database, ALL_LINKS);

      expect(server.fetch).not.toHaveBeenCalled();
    },
  );

  it('marks a link as missing until its server knows it again', async () => {
    const { server, database, addLink, readLinks } = await createLinkFixture();
    const { id } = await addLink();

    server.handovers.clear();
    await refreshLinks(database, ALL_LINKS);
    expect(await readLinks()).toMatchObject([{ status: 'missing' }]);

    server.addHandover({ id, status: 'awaiting' });
    await refreshLinks(database, ALL_LINKS);
    expect(await readLinks()).toMatchObject([{ status: 'awaiting' }]);
  });

  it('stops asking a server that is unreachable', async () => {
    const { server, database, addLink } = await createLinkFixture();
    for (let index = 0; index < 10; index += 1) await addLink();
    server.isOffline = true;

    expect(await refreshLinks(database, ALL_LINKS)).toHaveLength(10);
    expect(server.fetch).toHaveBeenCalledTimes(4);
  });
});

describe('revokeLinks', () => {
  it('revokes the other links when one is refused', async () => {
    const { server, database, addLink } = await createLinkFixture();
    await addLink({ managementToken: 'wrong-token' });
    await addLink();

    expect(await revokeLinks(database, ALL_LINKS)).toMatchObject([{ failure: 'refused' }]);
    expect(server.listStatuses()).toEqual(['awaiting', 'revoked']);
  });

  it('revokes a link that has expired only by the clock of the phone', async () => {
    const { server, database, addLink } = await createLinkFixture();
    await addLink({ expiresAt: PAST_INSTANT });

    await revokeLinks(database, ALL_LINKS);

    expect(server.listStatuses()).toEqual(['revoked']);
  });

  it('reports no failure for an expired link while offline', async () => {
    const { server, database, addLink } = await createLinkFixture();
    await addLink({ expiresAt: PAST_INSTANT });
    server.isOffline = true;

    expect(await revokeLinks(database, ALL_LINKS)).toEqual([]);
  });
});
