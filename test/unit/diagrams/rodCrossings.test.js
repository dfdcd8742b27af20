import { findTechnique } from '../../../src/content/techniques';
import { buildStrokeModel, locateRods } from '../../../src/domain/diagrams/strokeModel';

// Not a divisor of any node position, so that no sample falls exactly on a crossing.
const SAMPLE_INTERVAL = 0.0137;

function sampleTopView(nodes, position) {
  const endIndex = nodes.findIndex((node) => node.position > position);
  if (endIndex < 1) return null;
  const [start, end] = [nodes[endIndex - 1], nodes[endIndex]];
  const ratio = (position - start.position) / (end.position - start.position);
  return { depth: start.depth + ratio * (end.depth - start.depth), layer: end.topLayer };
}

/** Lists how the first rod is painted at each point where it crosses the second, left to right. */
function listCrossings(termId, rodIds) {
  const model = buildStrokeModel(findTechnique(termId));
  const rods = locateRods(model, model.steps.length - 1);
  const nodeLists = rodIds.map((rodId) => rods.find(({ rod }) => rod.id === rodId).nodes);
  const crossings = [];
  let previousSign = 0;
  for (let position = 0; position < 20; position += SAMPLE_INTERVAL) {
    const [first, second] = nodeLists.map((nodes) => sampleTopView(nodes, position));
    const sign = first && second ? Math.sign(first.depth - second.depth) : 0;
    if (sign * previousSign < 0)
      crossings.push(['under', 'tie', 'over'][Math.sign(first.layer - second.layer) + 1]);
    previousSign = sign;
  }
  return crossings.join(' ');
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
  ['three-behind-one', ['1', '3'], 'over under'],
  ['three-behind-one', ['1', '4'], ''],
  ['five-behind-one', ['7', '8'], 'under over'],
  ['six-behind-two', ['8', '9'], 'under over'],
  ['plait-border', ['1', '2'], 'over over over over'],
  ['plait-border', ['1', '3'], 'under under under under'],
])('paints the crossings of %s rods %j as "%s"', (termId, rodIds, expectedCrossings) => {
  expect(listCrossings(termId, rodIds)).toBe(expectedCrossings);
});
