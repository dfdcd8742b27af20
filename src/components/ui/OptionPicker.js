import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { ExpandableView } from './ExpandableView';
import { ExpansionIcon } from './ExpansionIcon';
import { OptionList } from './OptionList';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row that expands in place into an OptionList. */
export function OptionPicker({ label, valueText, options, selectedId, onSelect }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOption = options.find(({ id }) => id === selectedId);
  const selectedText = valueText ?? selectedOption.name;

  function selectOption(id) {
    setIsExpanded(false);
    if (id !== selectedId) onSelect(id);
  }

  return (
    <ExpandableView isExpanded={isExpanded} style={styles.picker}>
      <Touchable
        aria-label={`${label}: ${selectedText}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        {selectedOption.picture}
        <View style={styles.labels}>
          <Text preset="caption" color="textSecondary">
            {label}
          </Text>
          <Text preset="bodyStrong">{selectedText}</Text>
        </View>
        <ExpansionIcon isExpanded={isExpanded} />
      </Touchable>
      {isExpanded && (
        <OptionList
          label={label}
          options={options}
          selectedId={selectedId}
          onSelect={selectOption}
        />
      )}
    </ExpandableView>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
