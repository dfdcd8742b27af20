import { findTechnique } from '../../../src/content/techniques';
import { buildStrokeModel, locateRods } from '../../../src/domain/diagrams/strokeModel';
import { STROKE_TERM_IDS } from '../../helpers/strokeTermIds';

// Not a divisor of any node position, so that no sample falls exactly on a crossing.
const SAMPLE_INTERVAL = 0.0137;

const TOP_VIEW = { offsetKey: 'depth', layerKey: 'topLayer' };
const SIDE_VIEW = { offsetKey: 'height', layerKey: 'sideLayer' };

function locateLastStep(termId) {
  const model = buildStrokeModel(findTechnique(termId));
  return locateRods(model, model.steps.length - 1);
}

function sampleRod({ nodes }, position, { offsetKey, layerKey }) {
  const endIndex = nodes.findIndex((node) => node.position > position);
  const [start, end] = [nodes[endIndex - 1], nodes[endIndex]];
  if (!start || end[layerKey] === undefined) return null;
  const ratio = (position - start.position) / (end.position - start.position);
  const offset = start[offsetKey] + ratio * (end[offsetKey] - start[offsetKey]);
  return { offset, layer: end[layerKey] };
}

function compareLayers(firstLayer, secondLayer) {
  if (firstLayer === secondLayer) return 'tie';
  return firstLayer > secondLayer ? 'over' : 'under';
}

/** Lists how the first rod is painted at each point where it crosses the second, left to right. */
function listCrossings(rodPair, view) {
  const { nodes } = rodPair[0];
  const crossings = [];
  let previousSign = 0;
  for (
    let position = nodes[0].position;
    position < nodes.at(-1).position;
    position += SAMPLE_INTERVAL
  ) {
    const [first, second] = rodPair.map((rod) => sampleRod(rod, position, view));
    const sign = first && second ? Math.sign(first.offset - second.offset) : 0;
    if (sign * previousSign < 0) crossings.push(compareLayers(first.layer, second.layer));
    previousSign = sign;
  }
  return crossings;
}

it.each([
  ['pairing', ['A', 'B'], 'over under over under'],
  ['reverse-pairing', ['A', 'B'], 'under over under over'],
  ['fitching', ['A', 'B'], 'under over under over'],
  ['three-rod-wale', ['A', 'B'], 'over under over'],
  ['reverse-wale', ['A', 'B'], 'under over under'],
  ['four-rod-wale', ['A', 'D'], 'over under'],
  ['french-randing', ['B', 'A'], 'over over over over'],
  ['chasing', ['B', 'A'], 'over over over over'],
  ['trac-border', ['2', '1'], 'over over'],
  ['foot-border', ['2', '1'], 'over'],
  ['three-behind-one', ['1', '3'], 'over under'],
  ['three-behind-one', ['1', '4'], ''],
  ['five-behind-one', ['7', '8'], 'under over'],
  ['six-behind-two', ['8', '9'], 'under over'],
  ['plait-border', ['1', '2'], 'over over over over'],
  ['plait-border', ['1', '3'], 'under under under under'],
])('paints the crossings of %s rods %j as "%s"', (termId, rodIds, expectedCrossings) => {
  const rods = locateLastStep(termId);
  const rodPair = rodIds.map((rodId) => rods.find(({ rod }) => rod.id === rodId));

  expect(listCrossings(rodPair, TOP_VIEW).join(' ')).toBe(expectedCrossings);
});

// mergePieces gives the rods of one layer a shared outline, which cannot show a crossing.
it.each(STROKE_TERM_IDS)('assigns different layers to the crossing rods of %s', (termId) => {
  const rods = locateLastStep(termId);
  const rodPairs = rods.flatMap((rod, index) => rods.slice(index + 1).map((other) => [rod, other]));
  const crossings = [TOP_VIEW, SIDE_VIEW].flatMap((view) =>
    rodPairs.flatMap((rodPair) => listCrossings(rodPair, view)),
  );

  expect(crossings).not.toContain('tie');
});
