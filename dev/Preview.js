import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { createSqliteStorage } from '../src/adapters/sqliteStorage';
import { App } from '../src/App';
import { loadSampleProjects } from './sampleProjects';
import { dateInput } from './standIns/dateInput';
import { createFileChooserPhotoSource } from './standIns/fileChooserPhotoSource';
import { createIndexedDbFileStore } from './standIns/indexedDbFileStore';
import { createRecordingHaptics } from './standIns/recordingHaptics';

async function createPreviewAdapters() {
  const adapters = {
    storage: createSqliteStorage(),
    fileStore: await createIndexedDbFileStore(),
    photoSource: createFileChooserPhotoSource(),
    haptics: createRecordingHaptics(),
    generateId: randomUUID,
    dateInput,
  };
  if (new URLSearchParams(window.location.search).has('sample')) await loadSampleProjects(adapters);
  // Browser tests and benchmarks reach the adapters through these globals.
  await window.prepareWithyAdapters?.(adapters);
  window.withyAdapters = adapters;
  return adapters;
}

export function Preview() {
  const [adapters, setAdapters] = useState(null);
  useEffect(() => {
    createPreviewAdapters().then(setAdapters);
  }, []);
  return adapters && <App adapters={adapters} />;
}
