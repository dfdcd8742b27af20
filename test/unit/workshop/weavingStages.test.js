import { getTerm } from '../../../src/content/glossary';
import { listIds } from '../../../src/domain/arrays';
import { describeStage, describeWovenHeight } from '../../../src/domain/descriptions/weaving';
import {
  findStageIndex,
  getWeavingProgress,
  listStageFractions,
  listStages,
} from '../../../src/domain/weavingProgress';
import { assertProperty } from '../../helpers/assertProperty';
import { buildProject } from '../../helpers/buildProject';
import { designArbitrary } from '../../helpers/designArbitrary';
import { hasDiagram } from '../../helpers/hasDiagram';

function buildStages(overrides) {
  const project = buildProject(overrides);
  return listStages(project, getWeavingProgress(project));
}

it.each([
  [{ handleId: 'bow' }, 'base stakes upsett siding topWale border handle finish'],
  [{ upsettRoundCount: 0, topWaleRoundCount: 0 }, 'base stakes siding border finish'],
])('lists the stages of %j', (overrides, expectedIds) => {
  expect(listIds(buildStages(overrides))).toEqual(expectedIds.split(' '));
});

it('selects the following stage when a design edit removes the current one', () => {
  const stages = buildStages({ topWaleRoundCount: 0 });

  expect(stages[findStageIndex(stages, 'topWale')].id).toBe('border');
});

it('keeps the fraction of a later stage when an earlier one is revisited', () => {
  const roundCounts = { upsett: 9, siding: 10, topWale: 0 };
  const stages = buildStages({ weavingProgress: { stageId: 'upsett', roundCounts } });

  expect(listStageFractions(stages, 2)).toEqual([1, 1, 1, 0.25, 0, 0, 0]);
});

it('keeps the base and stakes complete when they are revisited after the upsett', () => {
  const roundCounts = { upsett: 2, siding: 0, topWale: 0 };
  const stages = buildStages({ weavingProgress: { stageId: 'base', roundCounts } });

  expect(listStageFractions(stages, 0)).toEqual([1, 1, 0.5, 0, 0, 0, 0]);
});

it('lists the sticks and weavers of the base', () => {
  expect(describeStage(buildProject(), 'base', 'mm').rods).toEqual([
    { quantity: '6 base sticks, 5 ft', detail: expect.stringContaining('325 mm') },
    { quantity: '14 base weavers, 5 ft', detail: 'Thinnest rods, for pairing' },
  ]);
});

it('describes the set weave for a siding woven in sets', () => {
  const project = buildProject({ structureId: 'randing', isWovenInSets: true });

  expect(describeStage(project, 'siding', 'mm')).toMatchObject({
    title: 'Siding: French randing',
    termId: 'french-randing',
  });
});

it('links every stage of any design to a diagram or numbered steps', () => {
  assertProperty(designArbitrary, (design) => {
    const project = buildProject(design);
    const incompleteStages = buildStages(design).filter(({ id }) => {
      const { instruction, termId } = describeStage(project, id, 'mm');
      return !instruction || !(hasDiagram(termId) || getTerm(termId).steps);
    });

    expect(incompleteStages).toEqual([]);
  });
});

it.each([
  ['siding', 18, 'mm', 'The siding should measure about 119 mm'],
  ['siding', 18, 'in', 'The siding should measure about 4¾ in'],
  ['topWale', 2, 'mm', 'The top wale should measure about 17 mm'],
])('gives the height of the %s after %i rounds in %s', (id, roundCount, units, expectedText) => {
  expect(describeWovenHeight(buildProject(), { id, roundCount }, units)).toBe(expectedText);
});
