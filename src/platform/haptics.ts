export interface Haptics {
  signalSuccess(): void;
  signalSelection(): void;
}
