import { OUTLINE_WIDTH } from '../rodShapes';
import { buildFigureScene } from './figureScene';

const OUTLINE = { stroke: 'outline', strokeWidth: OUTLINE_WIDTH };

export function buildRodScene() {
  return buildFigureScene({
    height: 180,
    shapes: [
      {
        d: 'M24 112C100 42 230 36 321 104Q323 107 319 106C230 45 108 56 36 125Z',
        fill: 'rod0',
        ...OUTLINE,
      },
      { d: 'M29 113C102 47 220 40 300 91C215 43 104 50 31 116Z', fill: 'highlight' },
      {
        d: 'M70 90l7-4M108 74l8-3M146 61l7-1M204 61l7 1M244 67l5 1',
        stroke: 'outline',
        strokeWidth: 0.6,
      },
      { d: 'M24 112C19 117 31 130 36 125C41 120 29 107 24 112Z', fill: 'cutFace', ...OUTLINE },
      { d: 'M28 116.5C26.5 118 30.5 122 32 120.5C33.5 119 29.5 115 28 116.5Z', fill: 'pith' },
    ],
    callouts: [
      { text: 'back', at: [150, 20], target: [160, 56] },
      { text: 'belly', at: [180, 116], target: [172, 66] },
      { text: 'butt', at: [52, 160], target: [34, 126] },
      { text: 'tip', at: [304, 146], target: [319, 108] },
    ],
  });
}

export function buildSlypeScene() {
  return buildFigureScene({
    height: 220,
    shapes: [
      { d: 'M345 55L170 52C130 66 80 74 28 80L345 78Z', fill: 'rod0', ...OUTLINE },
      { d: 'M345 59L166 57L152 62L345 64Z', fill: 'highlight' },
      { d: 'M170 52C130 71 80 77 28 80C80 71 130 60 170 52Z', fill: 'cutFace', ...OUTLINE },
      { d: 'M345 149L130 146Q62 147 28 160Q62 173 130 174L345 172Z', fill: 'rod0', ...OUTLINE },
      { d: 'M345 153L168 151L176 156L345 158Z', fill: 'highlight' },
      { d: 'M28 160C70 144 170 144 170 160C170 176 70 176 28 160Z', fill: 'cutFace', ...OUTLINE },
      { d: 'M84 160Q108 154 132 160Q108 166 84 160Z', fill: 'pith' },
    ],
    callouts: [
      { text: 'one long cut', at: [80, 26], target: [104, 66] },
      { text: 'from the side', at: [280, 38] },
      { text: 'point, at the butt', at: [76, 116], target: [29, 158] },
      { text: 'facing the cut', at: [278, 132] },
      { text: 'pith', at: [84, 202], target: [106, 160] },
      { text: 'cut face', at: [176, 202], target: [152, 163] },
    ],
  });
}
