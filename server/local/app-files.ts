import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context } from 'hono';

function contentPolicy(mapStyleUrl: string | null): string {
  const streetMap = mapStyleUrl ? ` ${new URL(mapStyleUrl).origin}` : '';
  return [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' blob: data:${streetMap}`,
    `connect-src 'self' blob: data:${streetMap}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the built app and the gazetteer. */
export function appFiles(dist: string, mapStyleUrl: string | null): Hono {
  const web = join(dist, 'web');
  const page = async (c: Context): Promise<Response> =>
    c.html(await readFile(join(web, 'index.html'), 'utf8'), 200, {
      'Content-Security-Policy': contentPolicy(mapStyleUrl),
    });

  return (
    new Hono()
      .use(async (c, next) => {
        await next();
        const isNamedByContent = c.res.ok && c.req.path.startsWith('/assets/');
        c.header('Cache-Control', isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache');
      })
      .get('/', page)
      .get('/index.html', page)
      .get('/gazetteer/:file{places\\.(?:json|sqlite)}', serveStatic({ root: dist }))
      .get('*', serveStatic({ root: web }))
      // A screen's path, such as /item/ID, is the app's to read. A file that is missing must not come back as a page.
      .get('*', (c) => (/^\/(assets|gazetteer|api|relay)\b/.test(c.req.path) ? c.notFound() : page(c)))
  );
}
