import { DEFAULT_SETTINGS } from '../domain/settings';

export async function getSettings({ storage }) {
  return { ...DEFAULT_SETTINGS, ...(await storage.settings.get()) };
}

export function updateSettings({ storage }, changes) {
  return storage.runTransaction(async (transaction) => {
    const settings = { ...(await getSettings({ storage: transaction })), ...changes };
    await transaction.settings.put(settings);
    return settings;
  });
}
