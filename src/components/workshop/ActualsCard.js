import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useSettings } from '../../context/SettingsContext';
import { calculatePlannedFigures } from '../../domain/actuals';
import { listActualComparisons } from '../../domain/descriptions/actuals';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/metrics';
import { buildTableRow } from '../../styles/sharedStyles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ValueList } from '../ui/ValueList';
import { ActualsDialog } from './ActualsDialog';
import { StepSummary } from './StepSummary';

const TITLE = 'Planned against actual';
const MISSING_VALUE = '–';

export function ActualsCard({ project }) {
  const [isEditing, setIsEditing] = useState(false);
  const openDialog = () => setIsEditing(true);
  return (
    <>
      {project.actuals ? (
        <Card
          title={TITLE}
          action={{ label: 'Edit', 'aria-label': 'Edit measurements', onPress: openDialog }}
        >
          <Comparison project={project} />
        </Card>
      ) : (
        <Card>
          <StepSummary
            icon="measure"
            text={TITLE}
            advice="Measure this basket, and the Bench can tell you how the next will come out."
          />
          <Button label="Record measurements" variant="secondary" onPress={openDialog} />
        </Card>
      )}
      {isEditing && <ActualsDialog project={project} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function toValueItem({ label, planned, actual, difference }) {
  const note = [difference, planned && `Planned ${planned}`].filter(Boolean).join('. ');
  return { label, value: actual ?? 'Not recorded', note };
}

function Comparison({ project }) {
  const { units } = useSettings();
  const isLargeText = useIsLargeText();
  const rows = listActualComparisons(project, units);
  const { roundCount } = calculatePlannedFigures(project);
  return (
    <>
      {isLargeText ? <ValueList items={rows.map(toValueItem)} /> : <ComparisonTable rows={rows} />}
      {roundCount !== project.rounds && (
        <Text preset="caption" color="textSecondary">
          {`The plan here is for the ${roundCount} rounds you counted, not the ${project.rounds} in the design.`}
        </Text>
      )}
    </>
  );
}

function ComparisonTable({ rows }) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.headings}>
        <View style={styles.cell} />
        {['Planned', 'Actual'].map((heading) => (
          <Text key={heading} preset="overline" color="textSecondary" style={styles.valueCell}>
            {heading}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={Object.values(toValueItem(row)).filter(Boolean).join(', ')}
          style={styles.row}
        >
          <Text style={styles.cell}>{row.label}</Text>
          <Text color="textSecondary" style={styles.valueCell}>
            {row.planned}
          </Text>
          <View style={styles.cell}>
            <Text preset="bodyStrong" style={styles.rightAligned}>
              {row.actual ?? MISSING_VALUE}
            </Text>
            {row.difference ? (
              <Text preset="caption" color="textSecondary" style={styles.rightAligned}>
                {row.difference}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  headings: { flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.xs },
  row: { ...buildTableRow(colors), flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
  valueCell: { flex: 1, textAlign: 'right' },
  rightAligned: { textAlign: 'right' },
}));
