import path from 'node:path';
import compression from 'compression';
import express, { type Router } from 'express';

/** Serves a Vite build, compressed and without its source maps. Any path without a file extension is a client-side route and gets index.html. */
export function serveSinglePageApp(directory: string): Router {
  const router = express.Router();
  // Express decodes the parameter, so an escaped extension is recognized too.
  router.all('/*segments', (request, _response, next) => {
    const filePath = path.join(...request.params.segments).toLowerCase();
    next(path.extname(filePath) === '.map' ? 'router' : undefined);
  });
  router.use(compression());
  // Vite puts a content hash in the name of every file under assets/.
  router.use(
    '/assets',
    express.static(path.join(directory, 'assets'), {
      immutable: true,
      maxAge: '1y',
    }),
  );
  router.use((request, _response, next) => {
    if (path.extname(request.path) === '') {
      request.url = '/index.html';
    }
    next();
  });
  router.use(express.static(directory));
  return router;
}
