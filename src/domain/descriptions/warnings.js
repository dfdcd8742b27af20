import { getStakeSize, getWeaverSize, isKnownDesign } from '../design';
import { formatLength } from '../length';
import { calculateSpacingLimits } from '../spacing';
import { calculateRequiredLengths } from '../stakeLength';
import { formatCount } from '../text';
import { calculateMaxTrayHeight, SPACING_WARNINGS } from '../warnings';

const WARNING_TEXTS = {
  buckle: {
    title: 'Buckle',
    tone: 'warning',
    reason: 'Stakes too close together',
    explanation:
      'The weavers have no room to bend between stakes this close. They kink, or push the stakes out of line until the wall buckles.',
    advice: 'Try fewer stakes or a wider base.',
  },
  gap: {
    title: 'Gap',
    tone: 'warning',
    reason: 'Stakes too far apart',
    explanation:
      'The weavers have too little to grip between stakes this far apart. The wall will be loose, with gaps, and the border will sag.',
    advice: 'Try more or thicker stakes, or less flare.',
  },
  oddStakeCount: {
    title: 'Odd stake count needed',
    tone: 'info',
    reason: 'Rounds would not alternate',
    explanation:
      'On an even count a single weaver passes in front of the same stakes on every round, so the rounds never lock together.',
    advice: 'Use an odd count, or weave in sets.',
  },
  evenStakeCount: {
    title: 'Even stake count is best',
    tone: 'info',
    reason: 'Opposite sides will not match',
    explanation:
      'Square baskets and trays are easiest to keep true when each stake has another facing it. An odd count leaves one side with a stake more.',
    advice: 'Change the base until an even count fits.',
  },
  chasingRequired: {
    title: 'Two slews must chase',
    tone: 'info',
    reason: 'One slew needs an odd count',
    explanation:
      'On an even count one slew follows the same path on every round. You can keep this count if you start a second slew one stake back and never let it overtake the first.',
    advice: 'Use an odd count, or weave in sets.',
  },
  shortStakes: {
    title: 'Short stakes',
    tone: 'warning',
    reason: 'Rods too short for this basket',
    explanation:
      'Each stake has to reach into the base, up the side and on through the border. A rod’s thin tip is too weak to count, so these would run out and you would have to piece in new ones.',
    advice: 'Try more, longer stakes and fewer rounds.',
  },
  thickWeavers: {
    title: 'Thick weavers',
    tone: 'warning',
    reason: 'Weavers thicker than the stakes',
    explanation:
      'The stouter rod always wins. These weavers would bend the stakes instead of bending round them, and you would lose the shape.',
    advice: 'Choose weavers no longer than the stakes.',
  },
  deepTray: {
    title: 'Deep for a tray',
    tone: 'info',
    reason: 'Sides over a third of the base',
    explanation:
      'With sides more than a third as high as the base is wide, this is a round basket rather than a tray. It will weave just as well.',
    advice: 'Weave fewer rounds, or choose Round.',
  },
};

// Only a saved project can hold a code that this version does not define.
const UNKNOWN_WARNING_TEXTS = {
  title: 'Another warning',
  tone: 'info',
  reason: 'Saved by another version of Withy',
};

function describeSpacingLocation({ flareMm }, isAtRim) {
  if (flareMm === 0) return 'Stakes';
  return isAtRim ? 'Rim stakes' : 'Base stakes';
}

// A reason names the limit alone: a rounded measurement can equal the limit that it exceeds.
const REASON_FORMATTERS = {
  buckle: (design, units) => {
    const limit = formatLength(calculateSpacingLimits(design).minSpacingMm, units);
    return `${describeSpacingLocation(design, design.flareMm < 0)} closer than ${limit}`;
  },
  gap: (design, units) => {
    const limit = formatLength(calculateSpacingLimits(design).maxSpacingMm, units);
    return `${describeSpacingLocation(design, design.flareMm > 0)} over ${limit} apart`;
  },
  shortStakes: (design, units) => {
    const { stakeLengthMm, stickLengthMm } = calculateRequiredLengths(design);
    return stickLengthMm > stakeLengthMm
      ? `Base sticks need ${formatLength(stickLengthMm, units)}`
      : `Stakes need ${formatLength(stakeLengthMm, units)} of sound rod`;
  },
  thickWeavers: (design) =>
    `${getWeaverSize(design).label} weavers on ${getStakeSize(design).label} stakes`,
  deepTray: (design, units) =>
    `Sides higher than ${formatLength(calculateMaxTrayHeight(design), units)}`,
};

/** A design with an unknown id gets a reason without numbers. */
export function describeWarning(warningCode, design, units) {
  const texts = WARNING_TEXTS[warningCode] ?? UNKNOWN_WARNING_TEXTS;
  const formatReason = REASON_FORMATTERS[warningCode];
  if (!formatReason || !isKnownDesign(design)) return texts;
  return { ...texts, reason: formatReason(design, units) };
}

export function findSpacingWarningTitle(warningCodes) {
  return WARNING_TEXTS[warningCodes.find((code) => SPACING_WARNINGS.includes(code))]?.title;
}

/** Returns the { label, tone } of a short badge, such as "Buckle, 1 more". */
export function summarizeWarnings(warningCodes, design, units) {
  if (warningCodes.length === 0) return { label: 'No warnings', tone: 'primary' };

  const severeWarning = warningCodes
    .map((code) => describeWarning(code, design, units))
    .find(({ tone }) => tone === 'warning');
  if (!severeWarning) return { label: formatCount(warningCodes.length, 'note'), tone: 'info' };

  const suffix = warningCodes.length > 1 ? `, ${warningCodes.length - 1} more` : '';
  return { label: `${severeWarning.title}${suffix}`, tone: 'warning' };
}
