import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../../../context/AppearanceContext';
import { useElementSize } from '../../../hooks/useElementSize';
import { spacing } from '../../../styles/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

const LINE_HEIGHT = 28;
const COLLAPSED_LINE_COUNT = 6;
// Exceeds what COLLAPSED_LINE_COUNT lines can hold, so that "Show all" always adds text.
const MAX_SHORT_NOTES_LENGTH = 600;
const EMPTY_TEXT = 'Nothing yet. Note what you would keep or change next time.';

export function NotesCard({ notes, onEdit }) {
  const styles = useStyles();
  const [size, measureElement] = useElementSize();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = notes.trim();
  const hasNotes = text !== '';
  const isLong =
    text.length > MAX_SHORT_NOTES_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  const ruleCount = size ? Math.ceil(size.height / LINE_HEIGHT) : 0;

  return (
    <Card title="Notes" action={{ label: hasNotes ? 'Edit notes' : 'Add notes', onPress: onEdit }}>
      <View onLayout={measureElement}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.rules]}>
          {Array.from({ length: ruleCount }, (_, index) => (
            // A blank line of text takes the same height as the notes' lines at any font scale.
            <View key={index} style={styles.rule}>
              <Text style={styles.line}>{'\u00a0'}</Text>
            </View>
          ))}
        </View>
        <View style={styles.margin}>
          <Text
            selectable={!isCollapsed}
            numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
            color={hasNotes ? 'textPrimary' : 'textSecondary'}
            style={styles.line}
          >
            {hasNotes ? notes : EMPTY_TEXT}
          </Text>
        </View>
      </View>
      {isLong && (
        <Button
          label={isExpanded ? 'Show less' : 'Show all'}
          icon={isExpanded ? 'collapse' : 'expand'}
          variant="secondary"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  rules: { overflow: 'hidden' },
  // The negative margin cancels the border's height.
  rule: { marginTop: -1, borderBottomWidth: 1, borderBottomColor: colors.divider },
  margin: {
    marginLeft: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.marginLine,
  },
  line: { lineHeight: LINE_HEIGHT },
}));
