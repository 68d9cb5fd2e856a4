// Metro serializes the bundle anew for every request, which takes a second. So a run requests it once and serves
// that snapshot to its pages. A file that is saved during the run then has no effect on it either.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { request, type Page } from '@playwright/test';
import { PAGE_URL, SERVER_URL } from './server';

const COLD_BUILD_TIMEOUT_MS = 10 * 60_000;

async function requestBundle(): Promise<Buffer> {
  const client = await request.newContext({
    baseURL: SERVER_URL,
    timeout: COLD_BUILD_TIMEOUT_MS,
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
  });
  try {
    const html = await (await client.get(PAGE_URL)).text();
    const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
    if (!bundlePath) throw new Error(`${PAGE_URL} must have a script element`);
    const response = await client.get(bundlePath);
    if (response.ok()) return await response.body();
    throw new Error(`Metro responded with ${response.status()}: ${(await response.json()).message}`);
  } finally {
    await client.dispose();
  }
}

/** Playwright's global setup. Returns its teardown. */
export default async function serveBundleSnapshot(): Promise<() => void> {
  const bundle = await requestBundle();
  const server = createServer((_, response) =>
    response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(bundle),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.BUNDLE_SNAPSHOT_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}

export async function routeToBundleSnapshot(page: Page): Promise<void> {
  await page.route(/index\.bundle/, (route) => route.continue({ url: process.env.BUNDLE_SNAPSHOT_URL }));
}
