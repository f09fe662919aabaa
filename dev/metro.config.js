const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { handlePdfRequest } = tsx.require('./server/handlePdfRequest.ts', __filename);

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handlePdfRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
