import { calculateActualRatio } from './actuals';
import { getWeaverSize, isKnownDesign } from './design';

// Weave density changes with practice, so only the newest projects are sampled.
const MAX_SAMPLE_COUNT = 5;

function calculateMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

function calibrateField(projects, field) {
  const ratios = projects
    .filter(({ actuals }) => actuals[field])
    .slice(0, MAX_SAMPLE_COUNT)
    .map((project) => calculateActualRatio(project, field));
  return ratios.length > 0 ? { ratio: calculateMedian(ratios), sampleCount: ratios.length } : null;
}

/**
 * The median ratio of actual to planned, as { ratio, sampleCount } or null, for height and rods.
 * measuredProjects share one material and structure, and are ordered newest first.
 */
export function calculateCalibration(measuredProjects, weaverSizeId) {
  const projects = measuredProjects.filter(
    (project) => isKnownDesign(project) && getWeaverSize(project).id === weaverSizeId,
  );
  return {
    height: calibrateField(projects, 'sidingHeightMm'),
    rods: calibrateField(projects, 'sidingRodCount'),
  };
}
