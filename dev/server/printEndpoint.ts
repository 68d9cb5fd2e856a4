import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Browser } from '@playwright/test';
import { z } from 'zod';
import { createSerialQueue } from '../../src/platform/serialQueue';
import { launchChromium, printHtml } from './chromium';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const printRequestSchema = z.object({
  html: z.string(),
  page: z.object({ width: z.number().positive(), height: z.number().positive() }),
  margin: z.number().nonnegative().optional(),
});

// Metro also listens on the local network, for phones. The content type keeps other web origins out, since
// a browser sends it across origins only after a preflight.
function isPreviewRequest({ method, socket, headers }: IncomingMessage): boolean {
  return (
    method === 'POST' &&
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    headers['content-type'] === 'application/json'
  );
}

/** Adds `POST /print`, which answers with the PDF of the HTML that the browser preview sends. */
export function addPrintEndpoint(metroMiddleware: Middleware): Middleware {
  const enqueueTask = createSerialQueue();
  let browser: Browser | undefined;

  async function getBrowser(): Promise<Browser> {
    if (!browser?.isConnected()) browser = await launchChromium();
    return browser;
  }

  async function respondWithPdf(request: IncomingMessage, response: ServerResponse): Promise<void> {
    try {
      const { html, ...setup } = printRequestSchema.parse(await json(request));
      const pdf = await printHtml(await enqueueTask(getBrowser), html, setup);
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      console.error(`POST /print failed: ${error}`);
      response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
    }
  }

  return (request, response, next) => {
    if (request.url !== '/print') metroMiddleware(request, response, next);
    else if (isPreviewRequest(request)) void respondWithPdf(request, response);
    else response.writeHead(403).end();
  };
}
