import { request } from '@playwright/test';
import { PAGE_URL, SERVER_URL } from './server';

const COLD_BUILD_TIMEOUT_MILLISECONDS = 10 * 60_000;

/** Builds the bundle before the first test, and reports a build error once instead of in every test. */
export default async function warmBundle(): Promise<void> {
  const client = await request.newContext({ baseURL: SERVER_URL, timeout: COLD_BUILD_TIMEOUT_MILLISECONDS });
  const html = await (await client.get(PAGE_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${PAGE_URL} must have a script element`);
  const response = await client.get(bundlePath);
  if (!response.ok()) {
    const { message } = await response.json();
    throw new Error(`Metro responded with ${response.status()}: ${message}`);
  }
  await client.dispose();
}
