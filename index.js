import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { dateInput } from './src/adapters/dateInput';
import { createFileStore } from './src/adapters/fileStore';
import { createHaptics } from './src/adapters/haptics';
import { createPhotoSource } from './src/adapters/photoSource';
import { createSqliteStorage } from './src/adapters/sqliteStorage';
import { App } from './src/App';

SplashScreen.preventAutoHideAsync();

const adapters = {
  storage: createSqliteStorage(),
  fileStore: createFileStore(),
  photoSource: createPhotoSource(),
  haptics: createHaptics(),
  generateId: randomUUID,
  dateInput,
};

registerRootComponent(() => <App adapters={adapters} />);
