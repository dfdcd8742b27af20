import { describeEmptyGlossary } from '../../domain/descriptions/glossary';
import { EmptyState } from '../ui/EmptyState';
import { IconDisc } from '../ui/IconDisc';
import { Skeleton } from '../ui/Skeleton';

export function EmptyGlossary({ filter, favourites, onChangeFilter }) {
  if (filter.isFavouritesOnly && !favourites.isSuccess) {
    // GlossaryHeader shows the error.
    return favourites.isError ? null : <Skeleton label="Loading your favourites" />;
  }

  const { title, message, actionLabel, nextFilter } = describeEmptyGlossary(
    filter,
    favourites.termIds.length,
  );
  return (
    <EmptyState
      picture={<IconDisc icon={filter.isFavouritesOnly ? 'favouriteOff' : 'search'} />}
      title={title}
      message={message}
      action={{ label: actionLabel, onPress: () => onChangeFilter(nextFilter) }}
    />
  );
}
