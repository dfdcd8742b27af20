import { screen } from '@testing-library/react-native';

import { changeText } from './interactions';

const STAR_LABEL_PREFIX = /^Favourite /;

export function searchTerms(query) {
  return changeText('Search the glossary', query);
}

/** Returns the headwords of the mounted rows, in order. */
export function listGlossaryTerms() {
  return screen
    .queryAllByRole('checkbox', { name: STAR_LABEL_PREFIX })
    .map(({ props }) => props.accessibilityLabel.replace(STAR_LABEL_PREFIX, ''));
}

export function getFavouriteCheckbox(headword) {
  return screen.getByRole('checkbox', { name: `Favourite ${headword}` });
}
