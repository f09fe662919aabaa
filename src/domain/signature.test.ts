import { buildCompleteSheet, buildSignature } from '../../test/builders';
import { signSheet } from './signature';

const signature = buildSignature();

it.each(['ready', 'exported'] as const)('signs a complete sheet and keeps it %s', (status) => {
  expect(signSheet(buildCompleteSheet({ status }), signature)).toMatchObject({
    status,
    signatures: [signature],
  });
});

it('does not sign a draft', () => {
  expect(signSheet(buildCompleteSheet(), signature).signatures).toEqual([]);
});

it('does not sign an exported sheet that is incomplete', () => {
  const sheet = buildCompleteSheet({ status: 'exported', testerProved: false });
  expect(signSheet(sheet, signature).signatures).toEqual([]);
});
