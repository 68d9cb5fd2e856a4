import AsyncStorage from '@react-native-async-storage/async-storage';

export type FlagName = 'disclaimerShown';

export interface FlagStore {
  hasFlag(name: FlagName): Promise<boolean>;
  setFlag(name: FlagName): Promise<void>;
}

export const deviceFlagStore: FlagStore = {
  hasFlag: async (name) => (await AsyncStorage.getItem(name)) !== null,
  setFlag: (name) => AsyncStorage.setItem(name, 'true'),
};
