import { useNavigation } from '@react-navigation/native';

import { KIND_NAMES } from '../../domain/descriptions/libraryEntry';
import { tones } from '../../styles/colors';
import { EntrySwatch } from '../drawing/EntrySwatch';
import { LIST_CARD_PICTURE_SIZE, ListCard } from '../ui/ListCard';
import { Text } from '../ui/Text';
import { EntryKindLine, KIND_TONES } from './EntryKindLine';

export function LibraryRow({ entry }) {
  const navigation = useNavigation();
  return (
    <ListCard
      title={entry.name}
      label={`${entry.name}. ${KIND_NAMES[entry.kind]}. ${entry.summary}`}
      picture={<EntrySwatch entry={entry} size={LIST_CARD_PICTURE_SIZE} />}
      edgeColor={tones[KIND_TONES[entry.kind]].foreground}
      onPress={() => navigation.navigate('LibraryDetail', { entryId: entry.id })}
    >
      <EntryKindLine entry={entry} />
      <Text preset="caption" color="textSecondary">
        {entry.summary}
      </Text>
    </ListCard>
  );
}
