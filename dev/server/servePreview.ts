import path from 'node:path';

import connect from 'connect';
import serveStatic from 'serve-static';

import { handlePdfRequest } from './handlePdfRequest';
import { PREVIEW_PORT } from './previewPort';

connect()
  .use(handlePdfRequest)
  .use(serveStatic(path.join(__dirname, '../dist')))
  .listen(PREVIEW_PORT, '127.0.0.1', () => {
    console.log(`Megohm preview: http://localhost:${PREVIEW_PORT}`);
  });
