import figures from '../../../content/figures.json';
import { buildBowHandleScene } from './bowHandleFigure';
import { buildRodScene, buildSlypeScene } from './rodFigures';
import { buildScallomScene } from './scallomFigure';
import { buildSlathScene } from './slathFigure';

const SCENE_BUILDERS = {
  rod: buildRodScene,
  slype: buildSlypeScene,
  slath: buildSlathScene,
  scallom: buildScallomScene,
  bowHandle: buildBowHandleScene,
};

export function findFigure(termId) {
  const figure = figures.find(({ termIds }) => termIds.includes(termId));
  return figure && { ...figure, buildScene: SCENE_BUILDERS[figure.id] };
}
