import { IconButton } from '../ui/IconButton';

/** Calls onChange({ termId, isFavourite }) with the new state. */
export function FavouriteStar({ term, isFavourite, onChange, style }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={`Favourite ${term.term}`}
      icon={isFavourite ? 'favourite' : 'favouriteOff'}
      color={isFavourite ? 'primary' : 'controlBorder'}
      onPress={() => onChange({ termId: term.id, isFavourite: !isFavourite })}
      style={style}
    />
  );
}
