import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { EntrySwatch } from '../components/drawing/EntrySwatch';
import { Screen } from '../components/layout/Screen';
import { LibraryRow } from '../components/library/LibraryRow';
import { ChipGroup } from '../components/ui/ChipGroup';
import { StatTile } from '../components/ui/StatTile';
import { SummaryPanel } from '../components/ui/SummaryPanel';
import { LIBRARY_ENTRIES, MATERIALS, STRUCTURES } from '../content/library';

const KIND_FILTERS = [
  { id: null, name: 'All' },
  { id: 'structure', name: 'Structures' },
  { id: 'material', name: 'Materials' },
];
const DECORATION_SIZE = 140;

export function LibraryScreen() {
  const [selectedKind, setSelectedKind] = useState(null);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const entries = LIBRARY_ENTRIES.filter(
    ({ kind }) => selectedKind === null || kind === selectedKind,
  );

  return (
    <Screen scrollRef={scrollRef}>
      <SummaryPanel
        overline="Library"
        title="Weaves and rods"
        decoration={<EntrySwatch entry={STRUCTURES[0]} size={DECORATION_SIZE} />}
      >
        <StatTile label="Structures" value={STRUCTURES.length} />
        <StatTile label="Materials" value={MATERIALS.length} />
      </SummaryPanel>
      <ChipGroup
        label="Kind of entry"
        options={KIND_FILTERS}
        selectedId={selectedKind}
        onSelect={setSelectedKind}
      />
      {entries.map((entry) => (
        <LibraryRow key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}
