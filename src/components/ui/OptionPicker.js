import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row that expands in place into options: [{ id, name, summary, picture? }]. */
export function OptionPicker({ label, valueText, options, selectedId, onSelect }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOption = options.find(({ id }) => id === selectedId);
  const selectedText = valueText ?? selectedOption.name;

  function selectOption(id) {
    setIsExpanded(false);
    onSelect(id);
  }

  return (
    <View style={styles.picker}>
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
        <Icon name={isExpanded ? 'collapse' : 'expand'} />
      </Touchable>
      {isExpanded && (
        <OptionList
          label={label}
          options={options}
          selectedId={selectedId}
          onSelect={selectOption}
        />
      )}
    </View>
  );
}

export function OptionList({ label, options, selectedId, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => (
        <OptionRow
          key={option.id}
          option={option}
          isSelected={option.id === selectedId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

function OptionRow({ option, isSelected, onSelect }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={option.name}
      aria-checked={isSelected}
      accessibilityHint={option.summary}
      onPress={() => onSelect(option.id)}
      style={[styles.row, styles.option, isSelected && styles.selectedOption]}
    >
      {option.picture}
      <View style={styles.labels}>
        <Text preset="bodyStrong">{option.name}</Text>
        <Text preset="caption" color={isSelected ? 'textPrimary' : 'textSecondary'}>
          {option.summary}
        </Text>
      </View>
      {isSelected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  options: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  option: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  selectedOption: { backgroundColor: colors.primarySurface },
}));
