import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SHORT_STAGE_NAMES, STAGE_NAMES } from '../../domain/descriptions/weaving';
import { listStageFractions } from '../../domain/weavingProgress';
import { useElementSize } from '../../hooks/useElementSize';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/metrics';
import { fontFamilies } from '../../styles/typography';
import { LimitedFontScale } from '../ui/LimitedFontScale';
import { TabList } from '../ui/TabList';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ProgressTrack } from './ProgressTrack';

/** Where their touch targets do not fit, the tabs scroll and keep the current stage in view. */
export function StageTabs({ stages, currentIndex, isFinished, onSelect }) {
  const scrollRef = useRef(null);
  const [contentSize, measureContent] = useElementSize();
  const overflowWidth = Math.max(0, (contentSize?.width ?? 0) - useWindowDimensions().width);
  const scrollOffset = (overflowWidth * currentIndex) / (stages.length - 1);
  const fractions = listStageFractions(stages, currentIndex);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <TabList aria-label="Stages" onLayout={measureContent} style={styles.tabs}>
        {stages.map(({ id }, index) => (
          <StageTab
            key={id}
            stageId={id}
            fraction={isFinished ? 1 : fractions[index]}
            isCurrent={index === currentIndex}
            onSelect={onSelect}
          />
        ))}
      </TabList>
    </ScrollView>
  );
}

const StageTab = memo(function StageTab({ stageId, fraction, isCurrent, onSelect }) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="tab"
      aria-label={STAGE_NAMES[stageId]}
      aria-selected={isCurrent}
      onPress={() => onSelect(stageId)}
      style={[
        styles.tab,
        stageId === 'base' && styles.firstTab,
        stageId === 'finish' && styles.lastTab,
      ]}
    >
      <ProgressTrack fraction={fraction} isCurrent={isCurrent} />
      <LimitedFontScale>
        <Text
          preset="footnote"
          color={isCurrent ? 'textPrimary' : 'textSecondary'}
          style={[isCurrent && styles.currentLabel, isLargeText && styles.largeLabel]}
          isCentered
        >
          {SHORT_STAGE_NAMES[stageId]}
        </Text>
      </LimitedFontScale>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingHorizontal: spacing.xxs },
  // The screen margins are part of the outer touch targets, so that eight tabs fit a width of 390.
  firstTab: { paddingLeft: spacing.lg },
  lastTab: { paddingRight: spacing.lg },
  currentLabel: { fontFamily: fontFamilies.bodyStrong },
  largeLabel: { paddingHorizontal: spacing.sm },
});
