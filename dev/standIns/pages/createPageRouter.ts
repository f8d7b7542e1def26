import { build } from 'esbuild';
import { Router } from 'express';

/** Serves a React page at `/page/`, bundled from `entryFile` on request, with the shared styles. */
export function createPageRouter(entryFile: string): Router {
  const router = Router({ strict: true });
  router.get('/page/', (_request, response) =>
    response.sendFile('panel.html', { root: __dirname }),
  );
  router.get('/page/panel.css', (_request, response) =>
    response.sendFile('panel.css', { root: __dirname }),
  );
  router.get('/page/panel.js', async (_request, response) => {
    const { outputFiles } = await build({
      entryPoints: [entryFile],
      bundle: true,
      write: false,
      jsx: 'automatic',
    });
    response.type('js').send(outputFiles[0]?.text);
  });
  return router;
}
