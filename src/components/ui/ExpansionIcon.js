import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from './Icon';

const LARGE_TEXT_SIZE = 32;

/** The chevron of a row that expands in place. */
export function ExpansionIcon({ isExpanded }) {
  const size = useIsLargeText() ? LARGE_TEXT_SIZE : undefined;
  return <Icon name={isExpanded ? 'collapse' : 'expand'} size={size} />;
}
