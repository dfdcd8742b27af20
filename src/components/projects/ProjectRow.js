import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStatusName } from '../../domain/descriptions/project';
import { formatLength } from '../../domain/length';
import { spacing } from '../../styles/metrics';
import { BasketThumbnail } from '../drawing/BasketThumbnail';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Icon } from '../ui/Icon';
import { LIST_CARD_PICTURE_SIZE, ListCard } from '../ui/ListCard';
import { Text } from '../ui/Text';
import { ToneBadge } from '../ui/ToneBadge';
import { STATUS_APPEARANCE } from './statusAppearance';

export const ProjectRow = memo(function ProjectRow({
  project,
  nextStepText,
  isOverdue,
  units,
  onOpen,
}) {
  const { tone, edgeColor } = STATUS_APPEARANCE[project.status];
  const statusName = getStatusName(project.status);
  const diameter = formatLength(project.diameterMm, units);
  const photoSuffix = project.coverPhoto?.isMissing ? ', photo missing' : '';

  return (
    <ListCard
      title={project.name}
      label={`${project.name}, ${statusName}, ${diameter}, ${nextStepText}${photoSuffix}`}
      picture={
        project.coverPhoto ? (
          <PhotoThumbnail photo={project.coverPhoto} size={LIST_CARD_PICTURE_SIZE} />
        ) : (
          <BasketThumbnail design={project} size={LIST_CARD_PICTURE_SIZE} />
        )
      }
      edgeColor={edgeColor}
      onPress={() => onOpen(project.id)}
      style={styles.card}
    >
      <View style={styles.metadata}>
        <ToneBadge label={statusName} tone={tone} />
        <Text preset="caption" color="textSecondary">
          {diameter}
        </Text>
      </View>
      {isOverdue ? (
        <View style={styles.overdueStep}>
          <Icon name="warning" size={16} color="warning" />
          <Text preset="captionStrong" color="warning" style={styles.overdueText}>
            {nextStepText}
          </Text>
        </View>
      ) : (
        <Text preset="caption" color="textSecondary">
          {nextStepText}
        </Text>
      )}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  overdueStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  overdueText: { flex: 1 },
});
