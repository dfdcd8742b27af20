import { listIntegers } from '../arrays';
import { formatPoint, OUTLINE_WIDTH } from './rodShapes';

// halfLength is in stake spaces and bulge in rows.
const LENS = { halfLength: 0.92, bulge: 1.3 };
const BACKGROUND_STYLE = {
  fill: 'background',
  stroke: 'backgroundOutline',
  strokeWidth: OUTLINE_WIDTH,
};

/** Draws rows of finished randing as one pale path: a lens in front of every second stake. */
export function buildWovenBackground({ stakeXs, topY, rowCount, rowHeight, phase = 0 }) {
  const halfLength = (stakeXs[1] - stakeXs[0]) * LENS.halfLength;
  const lenses = listIntegers(0, rowCount).flatMap((rowIndex) => {
    const y = topY + (rowIndex + 0.5) * rowHeight;
    return stakeXs
      .filter((_, stakeIndex) => (stakeIndex + rowIndex + phase) % 2 === 0)
      .map((x) => {
        const [left, right] = [x - halfLength, x + halfLength].map((endX) =>
          formatPoint({ x: endX, y }),
        );
        const [above, below] = [-LENS.bulge, LENS.bulge].map((bulge) =>
          formatPoint({ x, y: y + bulge * rowHeight }),
        );
        return `M${left}Q${above} ${right}Q${below} ${left}Z`;
      });
  });
  return { d: lenses.join(''), ...BACKGROUND_STYLE };
}

/** Draws the edge of a solid base, in the area that buildWovenBackground would fill. */
export function buildSolidBackground({ stakeXs, topY, rowCount, rowHeight }) {
  const [leftX, rightX] = [stakeXs[0], stakeXs.at(-1)];
  return {
    d: `M${leftX} ${topY}H${rightX}v${rowCount * rowHeight}H${leftX}Z`,
    ...BACKGROUND_STYLE,
  };
}
