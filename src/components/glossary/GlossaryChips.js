import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TERM_CATEGORIES, TERM_TOPICS } from '../../content/glossary';
import { spacing } from '../../styles/metrics';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { ChipRow } from '../ui/ChipRow';

const CATEGORY_OPTIONS = [
  { id: null, name: 'All parts' },
  ...TERM_CATEGORIES.map(({ id, pluralName }) => ({ id, name: pluralName })),
];

/** Calls onChange with the changed field of the glossary filter. */
export const GlossaryChips = memo(function GlossaryChips({
  category,
  topic,
  isFavouritesOnly,
  onChange,
}) {
  return (
    <View style={styles.rows}>
      <ChipGroup
        isScrollable
        label="Category"
        options={CATEGORY_OPTIONS}
        selectedId={category}
        onSelect={(id) => onChange({ category: id })}
      />
      <ChipRow isScrollable role="group" label="Favourites and topics">
        <Chip
          role="checkbox"
          label="Favourites only"
          icon={isFavouritesOnly ? 'favourite' : 'favouriteOff'}
          isSelected={isFavouritesOnly}
          onPress={() => onChange({ isFavouritesOnly: !isFavouritesOnly })}
        />
        {TERM_TOPICS.map(({ id, pluralName }) => (
          <Chip
            key={id}
            role="checkbox"
            label={pluralName}
            isSelected={id === topic}
            onPress={() => onChange({ topic: id === topic ? null : id })}
          />
        ))}
      </ChipRow>
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
