import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { describeNextStep } from '../../domain/descriptions/nextStep';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../../styles/sharedStyles';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { ProjectRow } from './ProjectRow';

// Each row draws a basket, so rows are mounted in small batches and only near the viewport.
const WINDOW_PROPS = { initialNumToRender: 6, maxToRenderPerBatch: 3 };
// In screen heights. A keystroke can replace every mounted row, so a search mounts fewer.
const WINDOW_SIZES = { browse: 3, search: 1.5 };

// Keying by index lets a keystroke update the mounted rows instead of replacing them.
function getRowKey(_project, index) {
  return String(index);
}

export function ProjectList({
  projects,
  isSearching,
  header,
  placeholder,
  listRef,
  minContentHeight,
  onLayout,
  onEndReached,
}) {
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

  return (
    <FlatList
      ref={listRef}
      testID="project-list"
      data={projects}
      renderItem={renderRow}
      keyExtractor={isSearching ? getRowKey : undefined}
      strictMode
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={placeholder}
      ItemSeparatorComponent={RowSeparator}
      onLayout={onLayout}
      onEndReached={onEndReached}
      // In screen heights. By default the next page loads only at the very end of the list.
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentColumnStyle, styles.content, { minHeight: minContentHeight }]}
      windowSize={isSearching ? WINDOW_SIZES.search : WINDOW_SIZES.browse}
      {...WINDOW_PROPS}
    />
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
