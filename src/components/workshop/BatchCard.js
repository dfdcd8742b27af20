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
const PUT_IN = {
  label: 'In the water now',
  icon: 'water',
  getChanges: () => ({ soakedAt: new Date(), removedAt: null }),
};
const SOAK_AGAIN = { ...PUT_IN, label: 'Soak again' };
const TAKE_OUT = { label: 'Out to mellow now', getChanges: () => ({ removedAt: new Date() }) };
const UNDO_PUT_IN = {
  label: 'Not in yet',
  variant: 'plain',
  getChanges: () => ({ soakedAt: null }),
};
const UNDO_TAKE_OUT = {
  label: 'Not out yet',
  variant: 'plain',
  getChanges: () => ({ removedAt: null }),
};
const makePrimary = (action) => ({ ...action, variant: 'primary' });

const PHASES = {
  scheduled: { label: 'Still dry', tone: 'neutral', actions: [PUT_IN] },
  due: { label: 'Still dry', tone: 'neutral', actions: [makePrimary(PUT_IN)] },
  soaking: { label: 'In the water', tone: 'info', actions: [UNDO_PUT_IN, TAKE_OUT] },
  testing: { label: 'Time to test', tone: 'info', actions: [UNDO_PUT_IN, makePrimary(TAKE_OUT)] },
  overSoaked: {
    label: 'Soaked too long',
    tone: 'warning',
    actions: [UNDO_PUT_IN, makePrimary(TAKE_OUT)],
  },
  mellowing: { label: 'Mellowing', tone: 'primary', actions: [UNDO_TAKE_OUT] },
  usable: { label: 'Mellowed', tone: 'primary', actions: [UNDO_TAKE_OUT, SOAK_AGAIN] },
  expired: { label: 'Waited too long', tone: 'warning', actions: [UNDO_TAKE_OUT, SOAK_AGAIN] },
};

export function BatchCard({ batch, rodCount, now, onChange, onEdit }) {
  const { label, tone, actions } = PHASES[batch.phase];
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
