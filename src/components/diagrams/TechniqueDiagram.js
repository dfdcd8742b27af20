import { findTechnique } from '../../content/techniques';
import { findFigure } from '../../domain/diagrams/figures/figureLookup';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DiagramCanvas } from './DiagramCanvas';
import { StrokeDiagram } from './StrokeDiagram';

/** Renders nothing for a term that has no diagram. A stroke's title does not repeat screenTitle. */
export function TechniqueDiagram({ termId, screenTitle }) {
  const technique = findTechnique(termId);
  if (technique) {
    const title = technique.name === screenTitle ? 'The stroke' : technique.name;
    return <StrokeDiagram key={termId} technique={technique} title={title} />;
  }

  const figure = findFigure(termId);
  if (!figure) return null;
  return (
    <Card title={figure.name}>
      <DiagramCanvas scene={figure.buildScene()} description={`Labelled drawing: ${figure.name}`} />
      <Text>{figure.caption}</Text>
    </Card>
  );
}
