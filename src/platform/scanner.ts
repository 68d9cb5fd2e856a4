export type ScanResult =
  | { status: 'scanned'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface Scanner {
  /** A scanned page is a file in the cache. */
  scanPage(): Promise<ScanResult>;
}
