import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { describeNextStep } from '../../domain/descriptions/nextStep';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSearchList } from '../../hooks/useSearchList';
import { spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../../styles/sharedStyles';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { ProjectListHeader } from './ProjectListHeader';
import { ProjectListPlaceholder } from './ProjectListPlaceholder';
import { ProjectRow } from './ProjectRow';

// Each row draws a basket, so a batch is small.
const ROWS_PER_BATCH = 3;

// Keying by index lets a new filter update the mounted rows instead of replacing them.
function getRowKey(_project, index) {
  return String(index);
}

export const ProjectList = memo(function ProjectList({ projects, isLogEmpty, onEndReached }) {
  const { listProps, fieldProps, minContentHeight, measureSummary } = useSearchList();
  const navigation = useNavigation();
  const { units } = useSettings();
  const now = useCurrentTime();

  const openProject = useCallback(
    (projectId) => navigation.navigate('ProjectDetail', { projectId }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }) => {
      const { text, isOverdue } = describeNextStep(item, now);
      return (
        <ProjectRow
          project={item}
          nextStepText={text}
          isOverdue={isOverdue}
          units={units}
          onOpen={openProject}
        />
      );
    },
    [now, units, openProject],
  );

  const minHeight = isLogEmpty ? 0 : minContentHeight;

  return (
    <FlatList
      {...listProps}
      testID="project-list"
      data={projects}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      ListHeaderComponent={
        <ProjectListHeader fieldProps={fieldProps} onSummaryLayout={measureSummary} />
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={ProjectListPlaceholder}
      onEndReached={onEndReached}
      // In screen heights. By default the next page loads only at the very end of the list.
      onEndReachedThreshold={1}
      contentContainerStyle={[contentColumnStyle, styles.content, { minHeight }]}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
