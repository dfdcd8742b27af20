import { DEFAULT_DESIGN } from '../design';
import { layOutPanels } from './panels';
import { createLine, joinSubpaths } from './pathData';
import { interpolate } from './sampling';
import { createScene } from './scene';
import { getSurfacePoint } from './surface';

/** Thick slewing leaves the stakes visible and contrasts with the wales. */
export const PARTS_DESIGN = {
  ...DEFAULT_DESIGN,
  diameterMm: 210,
  flareMm: 60,
  stakes: 19,
  structureId: 'slewing',
  rounds: 9,
  weaverSizeId: '8ft',
  upsettRoundCount: 3,
  handleId: 'bow',
};

const LEFT_TERM_IDS = ['handle', 'border', 'siding', 'upsett'];
const RIGHT_TERM_IDS = ['top-wale', 'stake', 'base'];
const LEADER_GAP = 4;
// Fractions of the perimeter, on the side of the basket nearest each label.
const WALL_POSITIONS = { border: 0.14, topWale: 0.58, upsett: 0.32, siding: 0.29, base: 0.47 };
const LABELLED_STAKE_INDEX = 9;
const HANDLE_LENGTH_RATIO = 0.33;

// Slewing exposes a stake in the rows whose index has the same parity as its own.
function findExposedStakePoint(scene) {
  const { outer, stakeCount } = layOutPanels(scene);
  const [, { startMm, endMm, rowCount }] = outer;
  const middleRowIndex = Math.floor(rowCount / 2);
  const rowIndex = middleRowIndex - ((middleRowIndex + LABELLED_STAKE_INDEX) % 2);
  const heightMm = interpolate(startMm, endMm, (rowIndex + 0.5) / rowCount);
  return getSurfacePoint(scene.wall, LABELLED_STAKE_INDEX / stakeCount, heightMm);
}

function findAnchors(scene) {
  const { wall, shape, arches } = scene;
  const getBandPoint = ({ startMm, endMm }, position) =>
    getSurfacePoint(wall, position, (startMm + endMm) / 2);
  const { upsett, siding, topWale } = shape.bands;
  const handlePoints = arches[0].points;
  return {
    handle: handlePoints[Math.round(handlePoints.length * HANDLE_LENGTH_RATIO)],
    border: getSurfacePoint(wall, WALL_POSITIONS.border, shape.wallHeightMm),
    'top-wale': getBandPoint(topWale, WALL_POSITIONS.topWale),
    upsett: getBandPoint(upsett, WALL_POSITIONS.upsett),
    base: getSurfacePoint(wall, WALL_POSITIONS.base, 0),
    siding: getBandPoint(siding, WALL_POSITIONS.siding),
    stake: findExposedStakePoint(scene),
  };
}

/** Lays out a column of labels on each side of PARTS_DESIGN, with a leader line to each part. */
export function layOutPartLabels({ width, height }, labelWidth) {
  const insets = { left: labelWidth, right: labelWidth, bottom: 0 };
  const anchors = findAnchors(createScene(PARTS_DESIGN, { width, height, insets }));
  const rowHeight = height / LEFT_TERM_IDS.length;

  function layOutColumn(termIds, side) {
    const left = side === 'left' ? 0 : width - labelWidth;
    const leaderX = side === 'left' ? labelWidth + LEADER_GAP : left - LEADER_GAP;
    return termIds.map((termId, index) => {
      const top = height - (termIds.length - index) * rowHeight;
      const { x, y } = anchors[termId];
      return {
        termId,
        side,
        frame: { left, top, width: labelWidth, height: rowHeight },
        anchor: { x, y },
        leader: createLine(leaderX, top + rowHeight / 2, x, y),
      };
    });
  }

  const labels = [...layOutColumn(LEFT_TERM_IDS, 'left'), ...layOutColumn(RIGHT_TERM_IDS, 'right')];
  return { insets, labels, d: joinSubpaths(labels.map(({ leader }) => leader)) };
}
