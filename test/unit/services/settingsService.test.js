import { getSettings, updateSettings } from '../../../src/services/settingsService';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';

it('keeps both of two concurrent settings changes', async () => {
  const adapters = createFakeAdapters();

  await Promise.all([
    updateSettings(adapters, { haptics: false }),
    updateSettings(adapters, { units: 'in' }),
  ]);

  expect(await getSettings(adapters)).toEqual({
    haptics: false,
    units: 'in',
    appearance: 'system',
  });
});
