import { findTechnique } from '../../src/content/techniques';
import { findFigure } from '../../src/domain/diagrams/figures/figureLookup';

export function hasDiagram(termId) {
  return Boolean(findTechnique(termId) ?? findFigure(termId));
}
