import { TechniqueDiagram } from '../components/diagrams/TechniqueDiagram';
import { TermLinks } from '../components/glossary/TermLinks';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { EntryOverview } from '../components/library/EntryOverview';
import { MaterialSizesCard } from '../components/library/MaterialSizesCard';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { NumberedList } from '../components/ui/NumberedList';
import { Text } from '../components/ui/Text';
import { ValueList } from '../components/ui/ValueList';
import { findLibraryEntry } from '../content/library';
import { useBenchActions } from '../context/BenchDesignContext';
import { useSettings } from '../context/SettingsContext';
import { useShowToast } from '../context/ToastContext';
import { listEntryParameters } from '../domain/descriptions/libraryEntry';

export function LibraryDetailScreen({ navigation, route }) {
  const entry = findLibraryEntry(route.params.entryId);
  const isMaterial = entry.kind === 'material';
  const { units } = useSettings();
  const { changeDesign } = useBenchActions();
  const showToast = useShowToast();

  function selectOnBench() {
    changeDesign(isMaterial ? { materialId: entry.id } : { structureId: entry.id });
    navigation.popTo('Tabs', { screen: 'Bench' });
    // The changed picker may be scrolled out of view.
    showToast({ message: `${entry.name} is on the Bench.` });
  }

  return (
    <Screen
      header={<ScreenHeader title={entry.name} />}
      footer={<Button label="Use on Bench" icon="bench" onPress={selectOnBench} />}
    >
      <EntryOverview entry={entry} />
      {isMaterial ? (
        <MaterialSizesCard material={entry} units={units} />
      ) : (
        <TechniqueDiagram termId={entry.id} screenTitle={entry.name} />
      )}
      <Card title="Tips">
        <NumberedList items={entry.tips} />
      </Card>
      <Card title="Figures the Bench uses">
        <Text color="textSecondary">
          These are estimates. Your own rods and hands will differ a little.
        </Text>
        <ValueList items={listEntryParameters(entry, units)} />
      </Card>
      <Card title="In the Glossary">
        <TermLinks termIds={entry.termIds} />
      </Card>
    </Screen>
  );
}
