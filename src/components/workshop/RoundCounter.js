import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useSettings } from '../../context/SettingsContext';
import {
  describeCounterState,
  describeWovenHeight,
  SHORT_STAGE_NAMES,
  STAGE_NAMES,
} from '../../domain/descriptions/weaving';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../styles/metrics';
import { Touchable } from '../ui/Touchable';
import { PanelText, useIsPanelCompact, WeavingPanel } from './WeavingPanel';

const NEXT_BUTTON_SIZE = 60;

export function RoundCounter({ design, stage, nextStageId, onChangeCount, onSelectStage }) {
  const styles = useStyles();
  const { units } = useSettings();
  const isCompact = useIsPanelCompact();
  const { roundCount, plannedRoundCount } = stage;
  const countLabel = `Rounds woven: ${roundCount} of ${plannedRoundCount}`;
  const hasReachedPlan = roundCount >= plannedRoundCount;
  useAnnouncement(countLabel);

  return (
    <WeavingPanel
      action={{ icon: 'add', label: 'Round done', onPress: () => onChangeCount(stage, 1) }}
      secondaryAction={{
        icon: 'subtract',
        label: 'Take off a round',
        onPress: () => onChangeCount(stage, -1),
      }}
      isActionFilled={!hasReachedPlan}
    >
      <View style={[styles.header, !isCompact && styles.centeredHeader]}>
        <View accessible role="group" aria-label={countLabel} style={styles.count}>
          <PanelText preset="overline" isCentered={!isCompact}>
            {describeCounterState(stage)}
          </PanelText>
          <View style={[styles.figures, !isCompact && styles.centeredFigures]}>
            <PanelText
              preset="display"
              color="onPanel"
              allowFontScaling={isCompact}
              style={isCompact ? styles.compactFigure : styles.figure}
            >
              {roundCount}
            </PanelText>
            <PanelText style={styles.plannedFigure}>{`of ${plannedRoundCount}`}</PanelText>
          </View>
        </View>
        <NextStageButton
          stageId={nextStageId}
          isHighlighted={hasReachedPlan}
          onPress={() => onSelectStage(nextStageId)}
        />
      </View>
      <PanelText preset="caption" isCentered={!isCompact}>
        {describeWovenHeight(design, stage, units)}
      </PanelText>
    </WeavingPanel>
  );
}

function NextStageButton({ stageId, isHighlighted, onPress }) {
  const styles = useStyles();
  const color = isHighlighted ? 'onPanelAccent' : 'onPanel';
  return (
    <Touchable
      aria-label={`Next stage: ${STAGE_NAMES[stageId].toLowerCase()}`}
      onPress={onPress}
      style={[styles.nextButton, isHighlighted && styles.highlightedButton]}
    >
      <PanelText preset="footnote" color={color}>
        Next
      </PanelText>
      <PanelText preset="label" color={color}>
        {SHORT_STAGE_NAMES[stageId]}
      </PanelText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  centeredHeader: { paddingLeft: NEXT_BUTTON_SIZE },
  count: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  centeredFigures: { justifyContent: 'center' },
  figure: { fontSize: 68, lineHeight: 74 },
  compactFigure: { fontSize: 44, lineHeight: 50 },
  plannedFigure: { fontSize: 20, lineHeight: 28 },
  nextButton: {
    minWidth: NEXT_BUTTON_SIZE,
    minHeight: NEXT_BUTTON_SIZE,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.panelBorder,
  },
  highlightedButton: { borderColor: colors.panelAccent, backgroundColor: colors.panelAccent },
}));
