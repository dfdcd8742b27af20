import { FULL_RANGE } from './outline';
import { buildRopePaths, buildRopeStrands, countRopeSteps, TWIST_PROFILE } from './rope';
import { sampleRange } from './sampling';
import { getIllumination } from './shading';
import { getRuling, getRulingPoint } from './surface';

const TRAC_PROFILE = { upper: [-0.9, 0.8, 0.7], lower: [-0.9, -0.6, 0.7] };
const PLAIT_PROFILES = [
  { upper: [0.8, 1, 0.85, 0.4, -0.15], lower: [0.8, 0.6, 0.15, -0.2, -0.15], stride: 2 },
  { upper: [-0.8, -0.6, -0.15, 0.2, 0.15], lower: [-0.8, -1, -0.85, -0.4, 0.15], stride: 2 },
];
const ROPE_STYLES = {
  trac: { profiles: [TRAC_PROFILE], pitchRatio: 1.5, stepCountRange: { min: 24, max: 84 } },
  rod: { profiles: [TWIST_PROFILE], pitchRatio: 2.5, stepCountRange: { min: 20, max: 52 } },
  plait: { profiles: PLAIT_PROFILES, pitchRatio: 1.2, stepCountRange: { min: 32, max: 64 } },
};
const BRIGHTNESS = { ambient: 0.3, direct: 0.55, innerRatio: 0.75 };

function getBorderBrightness(normalAngle) {
  const innerIllumination = getIllumination(normalAngle + Math.PI) * BRIGHTNESS.innerRatio;
  const illumination = Math.max(getIllumination(normalAngle), innerIllumination);
  return BRIGHTNESS.ambient + BRIGHTNESS.direct * illumination;
}

/** Draws the border or, before that stage, the thinner twist of the last woven round. */
export function buildBorderPaths(scene) {
  const { shape, wall, borderRadius: radius, rimPerimeter } = scene;
  const style = ROPE_STYLES[shape.border?.kind ?? 'rod'];
  const stepCount = countRopeSteps(rimPerimeter, radius, style);
  const rulings = sampleRange(FULL_RANGE, stepCount, (position) => getRuling(wall, position));
  const points = rulings.map((ruling) => getRulingPoint(ruling, shape.wallHeightMm));
  const getBrightness = (index) => getBorderBrightness(rulings[index].normalAngle);
  const strands = style.profiles.flatMap((profile) =>
    buildRopeStrands({ points, radius, profile, isClosed: true, getBrightness }),
  );
  return buildRopePaths(strands, radius, scene.isThumbnail);
}
