import { writeFile } from 'node:fs/promises';
import { openApiDocument } from '../src/api/openApiDocument.js';

await writeFile(new URL('../openapi.json', import.meta.url), JSON.stringify(openApiDocument));
