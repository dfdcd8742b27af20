import { TechniqueDiagram } from '../components/diagrams/TechniqueDiagram';
import { FavouriteStar } from '../components/glossary/FavouriteStar';
import { TermDefinition } from '../components/glossary/TermDefinition';
import { TermLinks } from '../components/glossary/TermLinks';
import { TermSteps } from '../components/glossary/TermSteps';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { LibraryRow } from '../components/library/LibraryRow';
import { Card } from '../components/ui/Card';
import { Text } from '../components/ui/Text';
import { getTerm } from '../content/glossary';
import { findLibraryEntry } from '../content/library';
import { useFavourites, useSetFavourite } from '../hooks/queries/useFavourites';

export function TermDetailScreen({ route }) {
  const term = getTerm(route.params.termId);
  return (
    <Screen header={<TermHeader term={term} />}>
      <TermDefinition term={term} />
      <TechniqueDiagram termId={term.id} screenTitle={term.term} />
      {term.steps ? <TermSteps steps={term.steps} commonMistake={term.commonMistake} /> : null}
      <Card title="Related terms">
        <TermLinks termIds={term.relatedTermIds} />
      </Card>
      {term.libraryIds.length > 0 && (
        <Text preset="heading" role="heading">
          In the Library
        </Text>
      )}
      {term.libraryIds.map((entryId) => (
        <LibraryRow key={entryId} entry={findLibraryEntry(entryId)} />
      ))}
    </Screen>
  );
}

function TermHeader({ term }) {
  const { termIds } = useFavourites();
  const setFavourite = useSetFavourite();
  return (
    <ScreenHeader title={term.term}>
      <FavouriteStar term={term} isFavourite={termIds.includes(term.id)} onChange={setFavourite} />
    </ScreenHeader>
  );
}
