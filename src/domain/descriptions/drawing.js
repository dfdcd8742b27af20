import { getBorder } from '../../content/borders';
import { getMaterial, getStructure } from '../../content/library';
import { calculateSidingHeight } from '../dimensions';
import { formatLength } from '../length';
import { formatCount } from '../text';
import { formatBaseSize, formatRimSize } from './design';

const FORM_PHRASES = {
  round: 'a round basket',
  oval: 'an oval basket',
  square: 'a square basket',
  tray: 'a tray',
};
const HANDLE_PHRASES = { none: 'no handle', bow: 'a bow handle', 'side-pair': 'side handles' };

function describeProgress({ stageId, roundCount }) {
  const rounds = formatCount(roundCount, 'round');
  const phrasesByStageId = {
    base: 'showing only its base',
    stakes: 'showing its base and bare stakes',
    upsett: `woven as far as ${rounds} of the upsett`,
    siding: `woven as far as ${rounds} of siding`,
    topWale: `woven as far as ${rounds} of the top wale`,
    border: 'woven as far as the border',
  };
  return phrasesByStageId[stageId];
}

function describeSize(design, units) {
  const flare = design.flareMm === 0 ? '' : ` and ${formatRimSize(design, units)} at the rim`;
  const siding = formatLength(calculateSidingHeight(design), units);
  return `${formatBaseSize(design, units)} at the base${flare}, with ${siding} of`;
}

/** One sentence for a screen reader. It includes lengths only when units is given. */
export function describeBasketDrawing(design, { units, progress }) {
  const material = getMaterial(design.materialId).nameInSentence;
  const subject = `Drawing of ${FORM_PHRASES[design.form]} in ${material}`;
  const progressPhrase = progress && describeProgress(progress);
  if (progressPhrase) return `${subject}, ${progressPhrase}.`;

  const size = units ? describeSize(design, units) : 'with sides of';
  const weave = getStructure(design.structureId).name.toLowerCase();
  const border = getBorder(design.borderId).name.toLowerCase();
  return `${subject}, ${size} ${weave}, a ${border} border and ${HANDLE_PHRASES[design.handleId]}.`;
}
