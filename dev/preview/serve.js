// Serves the app to a browser through react-native-web, so that screens can be seen and tested.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const Metro = require('metro');
const phoneConfig = require('../../metro.config');

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const apiUrl = `http://localhost:${process.env.API_PORT ?? 8000}`;
const page = readFileSync(path.join(__dirname, 'index.html'), 'utf8').replace('%API_URL%', apiUrl);

function servePage(request, response, next) {
  if (request.url === '/') {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(page);
  } else {
    next();
  }
}

const config = mergeConfig(phoneConfig, {
  server: { port },
  reporter: { update: event => event.error && console.error(event.error.message) },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  serializer: { getModulesRunBeforeMainModule: () => [] },
});

Metro.runServer(config, { host: 'localhost', unstable_extraMiddleware: [servePage] }).then(() =>
  console.log(`Browser preview: http://localhost:${port}`),
);
