import { useState } from 'react';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { DeleteAllDialog } from '../components/preferences/DeleteAllDialog';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SwitchRow } from '../components/ui/SwitchRow';
import { Text } from '../components/ui/Text';
import { useSettings } from '../context/SettingsContext';
import { useShowToast } from '../context/ToastContext';
import { useUpdateSettings } from '../hooks/queries/useStoredSettings';

const UNIT_OPTIONS = [
  { id: 'mm', name: 'Millimetres' },
  { id: 'in', name: 'Inches' },
];
const APPEARANCE_OPTIONS = [
  { id: 'system', name: 'System' },
  { id: 'light', name: 'Light' },
  { id: 'dark', name: 'Dark' },
];

export function PreferencesScreen({ navigation }) {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function resetNavigation() {
    setIsDeleteDialogOpen(false);
    // A new Tabs route also discards each tab's search text and filters.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast({ message: 'All data deleted' });
  }

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <Card title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          selectedId={settings.units}
          onSelect={(units) => updateSettings({ units })}
        />
        {settings.units === 'in' && (
          <Text preset="caption" color="textSecondary">
            Diameters go in steps of about a fifth of an inch, so 12 becomes 12.01.
          </Text>
        )}
      </Card>
      <Card title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          selectedId={settings.appearance}
          onSelect={(appearance) => updateSettings({ appearance })}
        />
      </Card>
      <Card>
        <SwitchRow
          label="Haptics"
          description="A light vibration as you adjust a number"
          isOn={settings.haptics}
          onChange={(haptics) => updateSettings({ haptics })}
        />
      </Card>
      <Card title="Your data">
        <Banner tone="primary" icon="privacy" message="Nothing is collected or sent." />
        <Text color="textSecondary">
          Your baskets, photos and favourites live only on this phone. Removing the app removes them
          too. An iPhone’s own backup includes them; Android’s does not.
        </Text>
        <Button
          label="Delete all data"
          icon="delete"
          variant="danger"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Card>
      {isDeleteDialogOpen && (
        <DeleteAllDialog
          onDeleted={resetNavigation}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
