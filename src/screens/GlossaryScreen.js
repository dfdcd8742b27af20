import { useCallback, useMemo, useReducer } from 'react';

import { EmptyGlossary } from '../components/glossary/EmptyGlossary';
import { GlossaryHeader } from '../components/glossary/GlossaryHeader';
import { GlossaryList } from '../components/glossary/GlossaryList';
import { Screen } from '../components/layout/Screen';
import {
  DEFAULT_GLOSSARY_FILTER,
  filterGlossary,
  hasActiveFilter,
  hasSearchQuery,
} from '../domain/glossaryFilter';
import { formatCount } from '../domain/text';
import { useFavourites } from '../hooks/queries/useFavourites';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useGlossaryList } from '../hooks/useGlossaryList';

function mergeFilter(filter, changes) {
  return { ...filter, ...changes };
}

export function GlossaryScreen({ navigation }) {
  return (
    <Screen isScrollable={false}>
      <FilteredGlossary navigation={navigation} />
    </Screen>
  );
}

function FilteredGlossary({ navigation }) {
  const [filter, changeFilter] = useReducer(mergeFilter, DEFAULT_GLOSSARY_FILTER);
  const favourites = useFavourites();
  const searchList = useGlossaryList();
  const terms = useMemo(
    () => filterGlossary(filter, favourites.termIds),
    [filter, favourites.termIds],
  );
  const openTerm = useCallback(
    (termId) => navigation.navigate('TermDetail', { termId }),
    [navigation],
  );
  const title = formatCount(terms.length, 'term');
  const isFiltered = hasActiveFilter(filter);
  useAnnouncement(isFiltered ? title : null);

  return (
    <GlossaryList
      terms={terms}
      title={title}
      hasLetters={!hasSearchQuery(filter)}
      favouriteTermIds={favourites.termIds}
      searchList={searchList}
      onOpenTerm={openTerm}
      header={
        <GlossaryHeader
          filter={filter}
          favourites={favourites}
          fieldProps={searchList.fieldProps}
          shouldShowParts={!isFiltered}
          onChangeFilter={changeFilter}
          onOpenTerm={openTerm}
          onSummaryLayout={searchList.measureSummary}
        />
      }
      emptyState={
        <EmptyGlossary filter={filter} favourites={favourites} onChangeFilter={changeFilter} />
      }
    />
  );
}
