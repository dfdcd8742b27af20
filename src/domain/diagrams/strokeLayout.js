import { STAKE_FOOT_HEIGHT } from './geometry/rodNodes';
import { locateRods } from './strokeModel';

export const SCENE_WIDTH = 340;
const SIDE_MARGIN = 6;
const RIGHT_MARGIN = 16;
const HEADING_HEIGHT = 30;
const NUMBER_ROW_HEIGHT = 34;
const FOOTER_HEIGHT = 44;
// In rod widths.
const STAKE_EXTENSION = { weave: 2.2, border: 3.6 };

/** Returns one layout for every step, so that nothing moves when the step changes. */
export function calculateStrokeLayout(model) {
  const { steps, stakeCount, rodsPerSpace, isBorder } = model;
  const nodes = steps.flatMap((_, index) => locateRods(model, index)).flatMap((rod) => rod.nodes);
  const depths = nodes.map(({ depth }) => depth);
  const stakeSpacing = (SCENE_WIDTH - SIDE_MARGIN - RIGHT_MARGIN) / stakeCount;
  const rodPitch = stakeSpacing / rodsPerSpace;
  const stakeHeight =
    Math.max(...nodes.map(({ height }) => height)) + STAKE_EXTENSION[isBorder ? 'border' : 'weave'];

  const sideOriginY = HEADING_HEIGHT + (stakeHeight + 0.5) * rodPitch;
  const sideBottomY = sideOriginY - (STAKE_FOOT_HEIGHT - 0.5) * rodPitch;
  const topOriginY =
    sideBottomY + NUMBER_ROW_HEIGHT + HEADING_HEIGHT - Math.min(...depths) * rodPitch;
  return {
    firstStakeX: SIDE_MARGIN + stakeSpacing / 2,
    stakeSpacing,
    rodPitch,
    stakeHeight,
    sideOriginY,
    numberY: sideBottomY + NUMBER_ROW_HEIGHT / 2,
    topHeadingY: sideBottomY + NUMBER_ROW_HEIGHT,
    topOriginY,
    height: Math.ceil(topOriginY + Math.max(...depths) * rodPitch + FOOTER_HEIGHT),
  };
}
