import { BORDERS } from '../../../src/content/borders';
import figures from '../../../src/content/figures.json';
import { GLOSSARY_TERMS } from '../../../src/content/glossary';
import { STRUCTURES } from '../../../src/content/library';
import { findTechnique } from '../../../src/content/techniques';
import techniques from '../../../src/content/techniques.json';
import { listIds } from '../../../src/domain/arrays';
import { findFigure } from '../../../src/domain/diagrams/figures/figureLookup';
import { calculateStrokeLayout } from '../../../src/domain/diagrams/strokeLayout';
import { buildStrokeModel, locateRods } from '../../../src/domain/diagrams/strokeModel';
import { buildStrokeScene } from '../../../src/domain/diagrams/strokeScene';
import { DIAGRAM_COLORS } from '../../../src/styles/diagramColors';
import { hasDiagram } from '../../helpers/hasDiagram';
import { STROKE_TERM_IDS } from '../../helpers/strokeTermIds';

const MAX_PATH_COUNT = 110;

// react-native-svg throws on a phone if a path contains NaN.
function listInvalidShapes({ shapes }) {
  const hasColor = (key) => !key || (key in DIAGRAM_COLORS.light && key in DIAGRAM_COLORS.dark);
  return shapes.filter(
    ({ d, fill, stroke }) =>
      !/^M[\d\s.ACHLMQVZhlqv-]+$/.test(d) || !hasColor(fill) || !hasColor(stroke),
  );
}

it('has a diagram for every library structure and every border', () => {
  const termIds = [...listIds(STRUCTURES), ...BORDERS.map(({ termId }) => termId)];

  expect(termIds.filter((termId) => !hasDiagram(termId))).toEqual([]);
});

it('has no diagram for a term without a technique or figure', () => {
  expect(hasDiagram('soaking')).toBe(false);
});

it('refers only to terms in the glossary', () => {
  const glossaryIds = listIds(GLOSSARY_TERMS);
  const termIds = [...techniques, ...figures].flatMap((record) => record.termIds);

  expect(termIds.filter((termId) => !glossaryIds.includes(termId))).toEqual([]);
});

it.each(STROKE_TERM_IDS)('builds valid shapes within MAX_PATH_COUNT for %s', (termId) => {
  const model = buildStrokeModel(findTechnique(termId));
  const layout = calculateStrokeLayout(model);
  const scenes = model.steps.map((_, stepIndex) => buildStrokeScene(model, layout, stepIndex));

  expect(scenes.flatMap(listInvalidShapes)).toEqual([]);
  expect(Math.max(...scenes.map(({ shapes }) => shapes.length))).toBeLessThanOrEqual(
    MAX_PATH_COUNT,
  );
});

it.each(STROKE_TERM_IDS)('draws each pass of %s on the side that its caption names', (termId) => {
  const model = buildStrokeModel(findTechnique(termId));
  const misplacedPasses = locateRods(model, model.steps.length - 1).flatMap(({ passes, nodes }) =>
    passes.filter(({ stake, side }) => {
      const { depth } = nodes.find(({ position }) => Math.abs(position - stake) < 0.2);
      return side === 'front' ? depth <= 0 : depth >= 0;
    }),
  );

  expect(misplacedPasses).toEqual([]);
});

it.each(figures)('builds valid shapes for the $id figure', ({ termIds }) => {
  expect(listInvalidShapes(findFigure(termIds[0]).buildScene())).toEqual([]);
});
