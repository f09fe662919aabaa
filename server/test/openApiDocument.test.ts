import { expect, it } from 'vitest';
import committedDocument from '../openapi.json' with { type: 'json' };
import { openApiDocument } from '../src/api/openApiDocument.js';

it('has an openapi.json that matches the routes', () => {
  expect(committedDocument, 'Stale: run `npm run generate:openapi`').toEqual(openApiDocument);
});
