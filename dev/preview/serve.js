import { build, createServer, mergeConfig, preview } from 'vite';
import { HOST } from '../ports.js';
import { viteConfig } from './vite-config.js';

const MAILS_SHOWN = 12;

// The API shares the page's origin, so it needs no CORS, and the page can read
// the address at which the payment frame returns.
const listenOptions = (port, apiUrl) => ({
  host: HOST,
  port,
  strictPort: true,
  cors: false,
  proxy: {
    '/api/': { target: apiUrl, rewrite: path => path.slice('/api'.length) },
  },
});

const running = server => ({
  url: `http://${HOST}:${server.httpServer.address().port}`,
  stop: () => server.close(),
});

const panelData = (inbox, accounts) => ({
  name: 'panel-data',
  configureServer({ middlewares }) {
    middlewares.use('/panel.json', (request, response) => {
      const mails = inbox.mails.slice(-MAILS_SHOWN).reverse();
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify({ accounts, mails }));
    });
  },
});

/** The app from its source, reloading on edits, beside the accounts and the inbox. */
export async function startPreview({
  port,
  apiUrl,
  inbox,
  accounts,
  cacheDir,
  reload = true,
}) {
  const server = await createServer(
    mergeConfig(viteConfig(), {
      cacheDir,
      plugins: [panelData(inbox, accounts)],
      server: { ...listenOptions(port, apiUrl), hmr: reload },
    }),
  );
  try {
    return running(await server.listen());
  } catch (error) {
    await server.close();
    throw error;
  }
}

/** Builds the page once. In development mode React still gives its warnings. */
export const buildPreview = ({ outDir, mode }) =>
  build(
    mergeConfig(viteConfig(mode), {
      build: {
        outDir,
        emptyOutDir: true,
        minify: false,
        reportCompressedSize: false,
      },
    }),
  );

/** Serves such a build. It has no panel, so open it at `/?bare`. */
export async function serveBuild({ port, apiUrl, outDir }) {
  return running(
    await preview(
      mergeConfig(viteConfig(), {
        build: { outDir },
        preview: listenOptions(port, apiUrl),
      }),
    ),
  );
}
