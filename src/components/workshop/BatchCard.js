import { StyleSheet, View } from 'react-native';

import { getRodSize } from '../../content/rodSizes';
import { formatSoakRange } from '../../domain/descriptions/quantities';
import { listBatchSteps } from '../../domain/descriptions/soak';
import { formatCount } from '../../domain/text';
import { spacing } from '../../styles/metrics';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { ToneBadge } from '../ui/ToneBadge';
import { SoakTimeline } from './SoakTimeline';

// getChanges returns the stored instants that the action sets.
const START_SOAK = {
  label: 'In the water now',
  icon: 'water',
  getChanges: () => ({ soakedAt: new Date(), removedAt: null }),
};
const RESTART_SOAK = { ...START_SOAK, label: 'Soak again' };
const END_SOAK = { label: 'Out to mellow now', getChanges: () => ({ removedAt: new Date() }) };
const UNDO_START_SOAK = { label: 'Undo soaking', getChanges: () => ({ soakedAt: null }) };
const UNDO_END_SOAK = { label: 'Undo mellowing', getChanges: () => ({ removedAt: null }) };

function toPrimaryAction(action) {
  return { ...action, variant: 'primary' };
}

const PHASES = {
  scheduled: { label: 'Still dry', tone: 'neutral', actions: [START_SOAK] },
  due: { label: 'Still dry', tone: 'neutral', actions: [toPrimaryAction(START_SOAK)] },
  soaking: { label: 'In the water', tone: 'info', actions: [UNDO_START_SOAK, END_SOAK] },
  testing: {
    label: 'Time to test',
    tone: 'info',
    actions: [UNDO_START_SOAK, toPrimaryAction(END_SOAK)],
  },
  overSoaked: {
    label: 'Soaked too long',
    tone: 'warning',
    actions: [UNDO_START_SOAK, toPrimaryAction(END_SOAK)],
  },
  mellowing: { label: 'Mellowing', tone: 'primary', actions: [UNDO_END_SOAK] },
  usable: { label: 'Mellowed', tone: 'primary', actions: [UNDO_END_SOAK, RESTART_SOAK] },
  expired: { label: 'Waited too long', tone: 'warning', actions: [UNDO_END_SOAK, RESTART_SOAK] },
};

const MISSING_TIME_BADGE = { label: 'Time missing', tone: 'neutral' };

export function BatchCard({ batch, rodCount, now, onChange, onEdit }) {
  const { actions, ...phaseBadge } = PHASES[batch.phase];
  const { label, tone } = batch.isTimeMissing ? MISSING_TIME_BADGE : phaseBadge;
  const sizeLabel = getRodSize(batch.sizeId).label;
  const soakTime = formatSoakRange(batch.soakHourRange);

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text preset="title" role="heading">{`${sizeLabel} rods`}</Text>
          <Text preset="caption" color="textSecondary">
            {`${formatCount(rodCount, 'rod')}, to soak for ${soakTime}`}
          </Text>
        </View>
        <ToneBadge label={label} tone={tone} />
      </View>
      <Divider />
      <SoakTimeline
        steps={listBatchSteps(batch, now)}
        sizeLabel={sizeLabel}
        now={now}
        onEdit={(field) => onEdit(batch, field)}
      />
      <ButtonRow>
        {actions.map(({ getChanges, ...buttonProps }) => (
          <Button
            key={buttonProps.label}
            variant="secondary"
            aria-label={`${buttonProps.label}: ${sizeLabel} rods`}
            onPress={() => onChange(batch, getChanges())}
            {...buttonProps}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titles: { flexShrink: 1 },
});
