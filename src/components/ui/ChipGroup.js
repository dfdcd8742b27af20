import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/** One choice among options ([{ id, name }]). */
export function ChipGroup({ label, options, selectedId, onSelect, isScrollable = false }) {
  return (
    <ChipRow role="radiogroup" label={label} isScrollable={isScrollable}>
      {options.map(({ id, name }) => (
        <Chip key={name} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ChipRow>
  );
}
