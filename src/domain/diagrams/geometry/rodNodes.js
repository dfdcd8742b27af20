import { groupConsecutive } from '../../arrays';

/*
 * A node is a point on a rod's centre line: { position, height, depth, sideLayer, topLayer }.
 * position is in stakes. height (above the weaving) and depth (towards the maker) are in rod widths.
 * Both views project the same nodes. A node without a topLayer is left out of the top view.
 */

export const SIDE_LAYERS = {
  farBehind: -2,
  behind: -1,
  stake: 0,
  background: 1,
  underFront: 2,
  front: 3,
  overFront: 4,
};
export const FIRST_ROW_HEIGHT = 0.6;
export const STAKE_CLEARANCE = 1.15;
export const STAKE_FOOT_HEIGHT = -3.4;
const BEND_RADIUS = 1.1;
const BEND_SPAN = 0.27;
const END_OVERHANG = 0.34;
const TAIL = { span: 0.6, drop: 2.4, depth: 2.2 };

/**
 * Lists a waypoint at each stake and wherever the rod crosses the line of stakes.
 * progress runs from 0 to 1 along each run of passes on one side.
 */
function listWaypoints(passes) {
  return groupConsecutive(passes, ({ side }) => side).flatMap((run, runIndex) => {
    const waypoints = run.map(({ stake, side, isWorking }, passIndex) => ({
      position: stake,
      progress: (passIndex + 0.5) / run.length,
      passCount: run.length,
      passIndex,
      runIndex,
      side,
      isWorking,
    }));
    const last = waypoints.at(-1);
    return [
      ...waypoints,
      { ...last, position: last.position + 0.5, progress: 1, isCrossing: true },
    ];
  });
}

export function buildBendNodes(stake, height, isWorking) {
  const upright = { position: stake, depth: 0, sideLayer: SIDE_LAYERS.stake, isWorking };
  return [
    { ...upright, height: STAKE_FOOT_HEIGHT },
    { ...upright, height: height - 2 * BEND_RADIUS },
    { ...upright, height: height - BEND_RADIUS, topLayer: 0 },
  ];
}

function buildStartNodes(rod, firstNode, bendHeight) {
  if (rod.origin === 'previousRound') return [];
  if (rod.origin === 'butt') return [{ ...firstNode, position: firstNode.position - END_OVERHANG }];
  return [
    ...buildBendNodes(rod.stake, bendHeight, firstNode.isWorking),
    {
      ...firstNode,
      position: rod.stake + BEND_SPAN,
      height: bendHeight,
      depth: firstNode.depth * BEND_SPAN,
      sideLayer: SIDE_LAYERS.stake,
    },
  ];
}

function addEndNodes(nodes, { rod, end }, { frontDepth = STAKE_CLEARANCE, tailLayer }) {
  if (end === 'nextRound') return nodes;
  if (end === 'inside') {
    const lastPassNode = nodes.at(-2);
    return [
      ...nodes.slice(0, -1),
      { ...lastPassNode, position: lastPassNode.position + END_OVERHANG },
    ];
  }

  const exit = nodes.at(-1);
  const tip = {
    ...exit,
    position: exit.position + TAIL.span,
    height: exit.height + (rod.isReversed ? TAIL.drop : -TAIL.drop),
    depth: frontDepth + TAIL.depth,
    sideLayer: tailLayer,
  };
  return [...nodes, tip];
}

/** `locateWaypoint` returns a node's height and topLayer, and may override its other fields. */
export function buildRodNodes(trace, { locateWaypoint, bendHeight, ...tailOptions }) {
  const nodes = listWaypoints(trace.passes).map((waypoint) => {
    const { position, side, isCrossing, isWorking } = waypoint;
    const { clearance = STAKE_CLEARANCE, ...location } = locateWaypoint(waypoint);
    const depth = side === 'front' ? clearance : -clearance;
    return {
      position,
      depth: isCrossing ? 0 : depth,
      sideLayer: SIDE_LAYERS[side],
      isWorking,
      ...location,
    };
  });
  return [
    ...buildStartNodes(trace.rod, nodes[0], bendHeight),
    ...addEndNodes(nodes, trace, tailOptions),
  ];
}
