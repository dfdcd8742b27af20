import { formatCircle, formatPoint } from '../rodShapes';
import { SCENE_WIDTH } from '../strokeLayout';

const TEXT_CLEARANCE = 11;
const TARGET_RADIUS = 1.8;

export function toPoint([x, y, layer]) {
  return { x, y, layer };
}

// A leader leaves its text from above or below, whichever faces the target.
function formatLeader({ at, target }) {
  const [origin, end] = [toPoint(at), toPoint(target)];
  const start = { x: origin.x, y: origin.y + Math.sign(end.y - origin.y) * TEXT_CLEARANCE };
  return `M${formatPoint(start)}L${formatPoint(end)}${formatCircle(end, TARGET_RADIUS)}`;
}

/**
 * A figure is a fixed illustration: its numbers are coordinates in a scene SCENE_WIDTH wide.
 * A callout is { text, at: [x, y] }, with a target: [x, y] if it has a leader line.
 */
export function buildFigureScene({ height, shapes, callouts }) {
  const leaders = callouts.filter(({ target }) => target).map(formatLeader);
  return {
    width: SCENE_WIDTH,
    height,
    shapes: [...shapes, { d: leaders.join(''), fill: 'tag', stroke: 'text', strokeWidth: 1 }],
    labels: callouts.map(({ text, at: [x, y] }) => ({ text, x, y, variant: 'note' })),
  };
}
