import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { formatClockTime, formatShortDay } from '../../domain/descriptions/times';
import { radii, spacing } from '../../styles/metrics';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const MARKER_SIZE = 28;
const LINE_WIDTH = 2;

/** steps are from listBatchSteps. A recorded step is ticked, and one with a field can be edited. */
export function SoakTimeline({ steps, sizeLabel, now, onEdit }) {
  const styles = useStyles();
  const currentIndex = steps.findIndex(({ isRecorded }) => !isRecorded);
  return (
    <View>
      {steps.map(({ title, at, detail, field, isRecorded }, index) => {
        const isLast = index === steps.length - 1;
        const time = at ? `${formatShortDay(at, now)}, ${formatClockTime(at)}` : 'Not recorded';
        return (
          <View key={title} style={styles.step}>
            <View aria-hidden style={styles.axis}>
              <StepMarker
                number={index + 1}
                isRecorded={isRecorded}
                isCurrent={index === currentIndex}
              />
              {!isLast && <View style={[styles.line, isRecorded && styles.recorded]} />}
            </View>
            <View
              accessible
              role="group"
              aria-label={[`${title}: ${time}`, isRecorded && 'Done', detail]
                .filter(Boolean)
                .join('. ')}
              style={[styles.texts, !isLast && styles.spacedTexts]}
            >
              <Text preset="label" color="textSecondary">
                {title}
              </Text>
              <Text preset="heading">{time}</Text>
              {detail ? (
                <Text preset="caption" color="textSecondary">
                  {detail}
                </Text>
              ) : null}
            </View>
            {field && (
              <IconButton
                icon="edit"
                color="primary"
                label={`${isRecorded ? 'Change' : 'Record'} when the ${sizeLabel} rods went ${title.toLowerCase()}`}
                onPress={() => onEdit(field)}
                style={styles.editButton}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

function StepMarker({ number, isRecorded, isCurrent }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, isCurrent && styles.current, isRecorded && styles.recorded]}>
      {isRecorded ? (
        <Icon name="check" size={18} color="onPrimary" />
      ) : (
        <Text
          preset="captionStrong"
          color={isCurrent ? 'primary' : 'textSecondary'}
          allowFontScaling={false}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row' },
  axis: { alignItems: 'center', marginRight: spacing.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: LINE_WIDTH,
    borderColor: colors.divider,
  },
  line: { flex: 1, width: LINE_WIDTH, backgroundColor: colors.divider },
  current: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  recorded: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.lg },
  editButton: { alignSelf: 'flex-start', marginRight: -spacing.md },
}));
