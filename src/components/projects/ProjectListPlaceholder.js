import { useNavigation } from '@react-navigation/native';

import { useProjectListState } from '../../context/ProjectListContext';
import { DEFAULT_DESIGN } from '../../domain/design';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { BasketThumbnail } from '../drawing/BasketThumbnail';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { IconDisc } from '../ui/IconDisc';
import { Skeleton } from '../ui/Skeleton';

const PICTURE_DESIGN = { ...DEFAULT_DESIGN, rounds: 22, flareMm: 90, handleId: 'bow' };
// The compact size keeps the button above the floating "+".
const PICTURE_SIZES = { regular: 160, compact: 96 };

/** What the project list shows while it has no rows. */
export function ProjectListPlaceholder() {
  const { hasFailed, isLogEmpty, isFiltered, reloadProjects, clearFilter } = useProjectListState();
  const navigation = useNavigation();
  const pictureSize = PICTURE_SIZES[useIsNarrowWindow() ? 'compact' : 'regular'];

  if (hasFailed) {
    return <ErrorState title="Your baskets could not be read" onRetry={reloadProjects} />;
  }
  if (isFiltered) {
    return (
      <EmptyState
        picture={<IconDisc icon="search" />}
        title="No baskets match"
        message="Try another word or another status."
        action={{ label: 'Show all baskets', onPress: clearFilter }}
      />
    );
  }
  if (!isLogEmpty) return <Skeleton label="Loading your baskets" />;
  return (
    <EmptyState
      picture={<BasketThumbnail design={PICTURE_DESIGN} size={pictureSize} />}
      title="No baskets yet"
      message="Each basket you save keeps its design, cutting list, notes and photos here."
      action={{ label: 'Plan one on the Bench', onPress: () => navigation.navigate('Bench') }}
    />
  );
}
