import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { StorageFullError } from '../core/ports/errors';
import type { StoragePort } from '../core/ports/storage';

/** AsyncStorage gives no error code, only the words of SQLite on Android and of Cocoa on iOS. */
const NO_ROOM = /disk is full|SQLITE_FULL|Code=640|No space left/i;

function rethrow(error: Error): never {
  throw NO_ROOM.test(error.message) ? new StorageFullError(error.message) : error;
}

export const storage: StoragePort = {
  needsSpareCopy: Platform.OS === 'android',
  get: (key) => AsyncStorage.getItem(key),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  set: (key, value) => AsyncStorage.setItem(key, value).catch(rethrow),
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries).catch(rethrow);
  },
  remove: (key) => AsyncStorage.removeItem(key).catch(rethrow),
  protect() {},
  onChangeElsewhere: () => () => {},
};
