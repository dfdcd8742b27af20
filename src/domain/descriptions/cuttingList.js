import { formatApproximateLength, formatExpectedLength } from '../length';
import { formatCount } from '../text';

const HANDLE_TEXTS = {
  bow: {
    title: 'Bow handle',
    detail: '1 thick rod for the bow, 8 thin to wrap it',
    termId: 'bow-handle',
  },
  'side-pair': {
    title: 'Side handles',
    detail: 'Slim and flawless, 2 for each',
    termId: 'side-handle',
  },
};

function describeBaseSticks(layout, units) {
  const { lengthwaysCount, crosswaysCount } = layout;
  const longLength = formatApproximateLength(layout.lengthwaysLengthMm, units);
  const shortLength = formatApproximateLength(layout.crosswaysLengthMm, units);

  if (crosswaysCount === 0) return `cut to ${longLength} and laid ${lengthwaysCount} side by side`;
  if (longLength === shortLength) {
    return `cut to ${longLength} and threaded ${lengthwaysCount} through ${crosswaysCount}`;
  }
  return `${lengthwaysCount} cut to ${longLength} and threaded through ${crosswaysCount} cut to ${shortLength}`;
}

function describeRounds({ roundCount, weaveName, setCount }) {
  const rounds = `${formatCount(roundCount, 'round')} of ${weaveName}`;
  return setCount ? `${rounds} in ${formatCount(setCount, 'set')}` : rounds;
}

const STAGE_DESCRIBERS = {
  baseSticks: ({ layout }, units) => ({
    title: 'Base sticks',
    detail: `Thickest butts, ${describeBaseSticks(layout, units)}`,
    termId: 'base-stick',
  }),
  baseWeavers: ({ weaveName }) => ({
    title: 'Base weavers',
    detail: `Thinnest rods, for ${weaveName}`,
    termId: 'base-weaver',
  }),
  stakes: ({ isPieced }) => ({
    title: 'Stakes',
    detail: isPieced ? 'Thick, 2 rods pieced for each stake' : 'Thick and well matched',
    termId: 'stake',
  }),
  upsett: (row) => ({
    title: 'Upsett',
    detail: `Medium, ${describeRounds(row)}`,
    termId: 'upsett',
  }),
  siding: (row) => ({ title: 'Siding', detail: `Thin, ${describeRounds(row)}`, termId: 'siding' }),
  topWale: (row) => ({
    title: 'Top wale',
    detail: `Medium, ${describeRounds(row)}`,
    termId: 'top-wale',
  }),
  handle: ({ handleId }) => HANDLE_TEXTS[handleId],
  spares: () => ({ title: 'Spares', detail: 'For rods that kink or split', termId: 'cutting-out' }),
};

/** Returns { title, detail, termId, shortfall }; shortfall is null if the rods are long enough. */
export function describeCuttingRow(row, units) {
  const shortfall =
    row.shortfallMm > 0
      ? `Usable length about ${formatExpectedLength(Math.ceil(row.shortfallMm), units)} too short`
      : null;
  return { ...STAGE_DESCRIBERS[row.stage](row, units), shortfall };
}
