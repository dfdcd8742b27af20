import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NUMBER_FORMATS } from '../../config/numberFormats';
import { useSettings } from '../../context/SettingsContext';
import { scaleCuttingList } from '../../domain/cuttingList';
import { describeSizeTotal } from '../../domain/descriptions/cuttingTotals';
import { isKnownDesign } from '../../domain/design';
import { radii, spacing } from '../../styles/metrics';
import { Card } from '../ui/Card';
import { NumberStepper } from '../ui/NumberStepper';
import { Text } from '../ui/Text';
import { ValueList } from '../ui/ValueList';
import { CalibrationNote } from '../workshop/CalibrationNote';
import { CuttingRowsCard } from './CuttingRowsCard';
import { CuttingSummary } from './CuttingSummary';

const BASKET_COUNT_RANGE = { min: 1, max: 99, step: 1 };

/** cuttingList is for one basket; the view scales it by its own basket count. */
export function CuttingListView({ cuttingList, design }) {
  const { materialId } = design;
  const { units } = useSettings();
  const [basketCount, setBasketCount] = useState(1);
  const batchList = scaleCuttingList(cuttingList, basketCount);
  const { sizeTotals, weightKgRange } = batchList;

  return (
    <>
      <CuttingSummary
        cuttingList={batchList}
        materialId={materialId}
        basketCount={basketCount}
        units={units}
      />
      <Card style={styles.batchCard}>
        <NumberStepper
          label="Baskets"
          hint="For a batch or class"
          value={basketCount}
          range={BASKET_COUNT_RANGE}
          format={NUMBER_FORMATS.count}
          onChange={setBasketCount}
        />
      </Card>
      <CuttingRowsCard cuttingList={batchList} />
      {isKnownDesign(design) && (
        <CalibrationNote design={design} preferredMeasure="rods" style={styles.calibration} />
      )}
      <Card title={weightKgRange ? 'To order' : 'To gather'}>
        <ValueList items={sizeTotals.map((total) => describeSizeTotal(total, materialId, units))} />
        <Text color="textSecondary">
          These are estimates. Rods of one length vary in thickness, so allow extra to pick matched
          stakes from.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  calibration: { paddingVertical: spacing.sm, borderRadius: radii.md },
  batchCard: { paddingVertical: spacing.sm },
});
