import { createLine, joinSubpaths } from './pathData';
import { createScene } from './scene';
import { getSurfacePoint } from './surface';
import { DEFAULT_DESIGN } from '../design';

/** A tray is seen from high enough for its base to show, and slewing leaves the stakes visible. */
export const PARTS_DESIGN = {
  ...DEFAULT_DESIGN,
  form: 'tray',
  diameterMm: 230,
  flareMm: 60,
  stakes: 19,
  structureId: 'slewing',
  rounds: 7,
  upsettRoundCount: 3,
  handleId: 'bow',
};

const LEFT_TERM_IDS = ['handle', 'border', 'top-wale', 'upsett'];
const RIGHT_TERM_IDS = ['base', 'siding', 'stake'];
const LEADER_GAP = 4;
// Fractions of the perimeter, on the side of the basket nearest each label.
const WALL_POSITIONS = { border: 0.06, topWale: 0.32, upsett: 0.35, siding: 0.6 };
const LABELLED_STAKE_INDEX = 10;
const HANDLE_LENGTH_RATIO = 0.3;

function findAnchors({ wall, shape, origin, arches }) {
  const getBandPoint = ({ startMm, endMm }, position) =>
    getSurfacePoint(wall, position, (startMm + endMm) / 2);
  const { upsett, siding, topWale } = shape.bands;
  const handlePoints = arches[0].points;
  const baseBackY = Math.min(...wall.map(({ y }) => y));
  return {
    handle: handlePoints[Math.round(handlePoints.length * HANDLE_LENGTH_RATIO)],
    border: getSurfacePoint(wall, WALL_POSITIONS.border, shape.wallHeightMm),
    'top-wale': getBandPoint(topWale, WALL_POSITIONS.topWale),
    upsett: getBandPoint(upsett, WALL_POSITIONS.upsett),
    base: { x: origin.x, y: (origin.y + baseBackY) / 2 },
    siding: getBandPoint(siding, WALL_POSITIONS.siding),
    stake: getBandPoint(siding, LABELLED_STAKE_INDEX / shape.stakeCount),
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
