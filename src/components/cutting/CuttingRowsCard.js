import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { describeFinishedHeight } from '../../domain/descriptions/cuttingTotals';
import { spacing } from '../../styles/metrics';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CuttingRow } from './CuttingRow';

export function CuttingRowsCard({ cuttingList }) {
  const { units } = useSettings();
  const { rows, sizeTotals } = cuttingList;
  const digitCount = Math.max(...rows.map(({ rodCount }) => String(rodCount).length));

  return (
    <Card style={styles.card}>
      <View>
        {rows.map((row) => (
          <CuttingRow
            key={`${row.stage}-${row.sizeId}`}
            row={row}
            digitCount={digitCount}
            isSizeVisible={sizeTotals.length > 1}
            units={units}
          />
        ))}
      </View>
      <Text preset="annotation" color="textSecondary">
        {describeFinishedHeight(cuttingList, units)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
