/** Every stage, in working order. */
export const STAGE_IDS = [
  'base',
  'stakes',
  'upsett',
  'siding',
  'topWale',
  'border',
  'handle',
  'finish',
];

const INITIAL_PROGRESS = { stageId: 'base', roundCounts: { upsett: 0, siding: 0, topWale: 0 } };

export function getWeavingProgress(project) {
  return project?.weavingProgress ?? INITIAL_PROGRESS;
}

/** The stages that design has. Both counts are null for a stage without rounds. */
export function listStages(design, progress) {
  const plannedRoundCounts = {
    upsett: design.upsettRoundCount,
    siding: design.rounds,
    topWale: design.topWaleRoundCount,
  };
  return STAGE_IDS.filter((id) => id !== 'handle' || design.handleId !== 'none')
    .map((id) => ({
      id,
      plannedRoundCount: plannedRoundCounts[id] ?? null,
      roundCount: progress.roundCounts[id] ?? null,
    }))
    .filter(({ plannedRoundCount }) => plannedRoundCount !== 0);
}

/** If a design edit has removed stageId, returns the index of the stage that followed it. */
export function findStageIndex(stages, stageId) {
  return stages.findIndex(({ id }) => STAGE_IDS.indexOf(id) >= STAGE_IDS.indexOf(stageId));
}

/** The completed fraction of each stage, from 0 to 1. */
export function listStageFractions(stages, currentIndex) {
  return stages.map(({ roundCount, plannedRoundCount }, index) => {
    if (index < currentIndex) return 1;
    if (plannedRoundCount) return Math.min(1, roundCount / plannedRoundCount);
    // A revisited stage stays complete if rounds have been woven on top of it.
    return stages.slice(index).some((stage) => stage.roundCount > 0) ? 1 : 0;
  });
}

/** Selects stageId and adds roundDelta, if given, to its count, which has no upper limit. */
export function applyProgressChange(progress, { stageId, roundDelta }) {
  if (!roundDelta) return { ...progress, stageId };

  const roundCount = Math.max(0, progress.roundCounts[stageId] + roundDelta);
  return { stageId, roundCounts: { ...progress.roundCounts, [stageId]: roundCount } };
}
