import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { createStylesHook } from '../../../context/AppearanceContext';
import { useBenchActions } from '../../../context/BenchDesignContext';
import { useSettings } from '../../../context/SettingsContext';
import { useShowToast } from '../../../context/ToastContext';
import { listDesignSettings } from '../../../domain/descriptions/design';
import { isKnownDesign } from '../../../domain/design';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../styles/metrics';
import { buildTableRow } from '../../../styles/sharedStyles';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function DesignCard({ project }) {
  const styles = useStyles();
  const { units } = useSettings();
  const isLargeText = useIsLargeText();
  return (
    <Card title="Design">
      <View style={styles.grid}>
        {listDesignSettings(project, units).map(({ label, value }) => (
          <View key={label} accessible style={[styles.cell, isLargeText && styles.fullWidthCell]}>
            <Text preset="caption" color="textSecondary">
              {label}
            </Text>
            <Text preset="bodyStrong">{value}</Text>
          </View>
        ))}
      </View>
      <ReopenOnBenchButton project={project} />
    </Card>
  );
}

function ReopenOnBenchButton({ project }) {
  const navigation = useNavigation();
  const { getDesign, loadDesign } = useBenchActions();
  const showToast = useShowToast();

  function reopenOnBench() {
    const previousDesign = getDesign();
    loadDesign(project);
    navigation.popTo('Tabs', { screen: 'Bench' });
    showToast({
      message: isKnownDesign(project)
        ? `${project.name} is on the Bench.`
        : 'On the Bench, with the usual choice for what is not in the Library.',
      action: { label: 'Undo', onPress: () => loadDesign(previousDesign) },
    });
  }

  return (
    <Button label="Reopen on Bench" icon="bench" variant="secondary" onPress={reopenOnBench} />
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    ...buildTableRow(colors),
    flexGrow: 1,
    width: '50%',
    paddingRight: spacing.sm,
  },
  fullWidthCell: { width: '100%' },
}));
