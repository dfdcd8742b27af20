import { useNavigation } from '@react-navigation/native';

/** Returns openTerm(termId). It pushes a new TermDetail, so that Back retraces the links followed. */
export function useOpenTerm() {
  const navigation = useNavigation();
  return function openTerm(termId) {
    // The second press of a double tap can arrive during the transition.
    if (navigation.isFocused()) navigation.push('TermDetail', { termId });
  };
}
