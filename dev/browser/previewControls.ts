import { switchesSchema, switchStore, type Switches } from '../switches';

/** What Playwright and the browser console call. */
export interface PreviewControls {
  setSwitches(changes: Partial<Switches>): void;
  /** Resolves when a reload would lose no data. */
  flushStorage(): Promise<unknown>;
}

declare global {
  interface Window {
    conferra: PreviewControls;
  }
}

function writeSwitchesToUrl(switches: Switches): void {
  const defaults: Record<string, unknown> = switchStore.getInitialState();
  const parameters = Object.entries(switches)
    .filter(([name, value]) => value !== defaults[name])
    .map(([name, value]) => [name, String(value)]);
  history.replaceState(null, '', `?${new URLSearchParams(parameters)}`);
}

/** Reads the switches from the URL and writes each change back, so that a reload keeps it. */
export function bindSwitchesToUrl(): void {
  switchStore.setState(switchesSchema.parse(Object.fromEntries(new URLSearchParams(location.search))));
  switchStore.subscribe(writeSwitchesToUrl);
}
