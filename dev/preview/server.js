import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { stripVTControlCharacters } from 'node:util';
import express from 'express';

export const LOOPBACK_HOST = '127.0.0.1';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));

function serveDirectoryOf(modulePath) {
  const filePath = createRequire(import.meta.url).resolve(modulePath);
  return express.static(path.dirname(filePath));
}

/** Refuses other sites' pages, including those that rebind a name to loopback. */
function refuseOtherOrigins(request, response, next) {
  const { host, origin } = request.headers;
  const isLoopbackHost = [LOOPBACK_HOST, 'localhost'].includes(
    request.hostname,
  );
  if (isLoopbackHost && (origin === undefined || origin === `http://${host}`)) {
    next();
  } else {
    response.status(403).json({ message: 'Origin or Host is not the preview' });
  }
}

/** A bundling error replaces the page's loading message. */
function createErrorScript(error) {
  const message = JSON.stringify(stripVTControlCharacters(error.message));
  return `document.querySelector('.page-message').textContent = ${message};`;
}

/**
 * Serves the preview's pages on loopback.
 *
 * @param options.port 0 selects a free port.
 * @param options.bundles Async functions that return a bundle's code, by the file
 *   name that a page loads: 'app.js' or 'panel.js'.
 * @param options.firebaseConfig The `config` that the app passes to `createApi`.
 * @param options.officeRouter The panel's endpoints, mounted at /office.
 */
export async function startPreviewServer({
  port = 0,
  bundles,
  firebaseConfig,
  officeRouter,
}) {
  const app = express();
  app.use(refuseOtherOrigins);
  app.use(express.static(PUBLIC_DIRECTORY, { extensions: ['html'] }));
  app.use('/fonts/roboto', serveDirectoryOf('@fontsource/roboto/400.css'));
  app.use(
    '/fonts/ionicons',
    serveDirectoryOf('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  );
  for (const [fileName, loadCode] of Object.entries(bundles)) {
    app.get(`/bundles/${fileName}`, async (request, response) => {
      response.type('js').send(await loadCode().catch(createErrorScript));
    });
  }
  app.get('/firebase-config.json', (request, response) => {
    response.json(firebaseConfig);
  });
  app.post('/erase-phone', (request, response) => {
    response.set('Clear-Site-Data', '"storage"').end();
  });
  if (officeRouter) {
    app.use('/office', officeRouter);
  }

  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
