import { join } from 'node:path';
import { text as readStreamText } from 'node:stream/consumers';
import type { Plugin, ViteDevServer } from 'vite';
import { printPdf } from './printPdf';

/** Answers `POST /print-pdf`, whose body is HTML, with a base64 PDF. */
const printPdfPlugin: Plugin = {
  name: 'print-pdf',
  configureServer(server) {
    server.middlewares.use('/print-pdf', (request, response, handleError) => {
      readStreamText(request)
        .then(printPdf)
        .then(pdf => response.end(pdf.toString('base64')), handleError);
    });
  },
};

/** Serves the browser preview, and forwards `/api` to `apiUrl`. */
export async function startPreviewServer(port: number, apiUrl: string): Promise<ViteDevServer> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: join(__dirname, '../preview/vite.config.mts'),
    clearScreen: false,
    plugins: [printPdfPlugin],
    server: {
      host: '127.0.0.1',
      port,
      proxy: { '/api/': { target: apiUrl, rewrite: path => path.slice('/api'.length) } },
    },
  });
  return server.listen();
}
