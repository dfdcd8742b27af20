import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStatusName } from '../../domain/descriptions/project';
import { DEFAULT_DESIGN } from '../../domain/design';
import { useIsShortLandscape } from '../../hooks/useIsShortLandscape';
import { spacing } from '../../styles/metrics';
import { BasketThumbnail } from '../drawing/BasketThumbnail';
import { StatTile } from '../ui/StatTile';
import { SummaryPanel } from '../ui/SummaryPanel';

const DECORATION_DESIGN = { ...DEFAULT_DESIGN, structureId: 'slewing', stakes: 25, flareMm: 70 };
const DECORATION_SIZE = 170;

/** countByStatus is undefined until it has loaded. */
export const ProjectListSummary = memo(function ProjectListSummary({
  countByStatus,
  hasTiles,
  onLayout,
}) {
  // In a short window the tiles would push every project row below the viewport.
  const isShortLandscape = useIsShortLandscape();
  const countedStatuses = [
    countByStatus?.soaking ? 'soaking' : 'planned',
    'inProgress',
    'finished',
  ];
  return (
    <View onLayout={onLayout} style={styles.container}>
      <SummaryPanel
        overline="Projects"
        title="Your baskets"
        decoration={<BasketThumbnail design={DECORATION_DESIGN} size={DECORATION_SIZE} />}
      >
        {hasTiles &&
          !isShortLandscape &&
          countedStatuses.map((status) => (
            <StatTile
              key={status}
              label={getStatusName(status)}
              value={countByStatus?.[status] ?? '–'}
            />
          ))}
      </SummaryPanel>
    </View>
  );
});

const styles = StyleSheet.create({ container: { paddingTop: spacing.lg } });
