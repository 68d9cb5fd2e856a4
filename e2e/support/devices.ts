import type { CDPSession, Page } from '@playwright/test';

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};

export type DeviceName = keyof typeof DEVICES;

const sessions = new WeakMap<Page, CDPSession>();

export async function setSafeAreaInsets(page: Page, deviceName: DeviceName): Promise<void> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: DEVICES[deviceName].insets });
}

/** Gives the page the viewport and the safe area of a device. */
export async function emulateDevice(page: Page, deviceName: DeviceName): Promise<void> {
  await page.setViewportSize(DEVICES[deviceName].viewport);
  await setSafeAreaInsets(page, deviceName);
}
