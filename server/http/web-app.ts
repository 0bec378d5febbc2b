import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Router } from 'express';
import staticGzip from 'express-static-gzip';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;
const FILE_NAME = /\.(js|css|json|map|png|ico|svg|ttf|woff2|txt)$/;

/** Serves the web build, precompressed. Any other path is a screen of the app. */
export function webApp(folder: string): Router {
  const router = Router();
  if (!existsSync(join(folder, 'index.html'))) return router;
  const files = staticGzip(resolve(folder), {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HASHED_NAME.test(path)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    },
  });
  return router.use(files).get(/./, (request, response, next) => {
    if (FILE_NAME.test(request.path)) return next();
    request.url = '/index.html';
    files(request, response, next);
  });
}
