export type FlagName = 'disclaimerShown';

export interface FlagStore {
  hasFlag(name: FlagName): Promise<boolean>;
  setFlag(name: FlagName): Promise<void>;
}
