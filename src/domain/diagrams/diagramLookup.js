import figures from '../../content/figures.json';
import { findTechnique } from '../../content/techniques';
import { buildBowHandleScene } from './figures/bowHandleFigure';
import { buildRodScene, buildSlypeScene } from './figures/rodFigures';
import { buildScallomScene } from './figures/scallomFigure';
import { buildSlathScene } from './figures/slathFigure';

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

export function hasDiagram(termId) {
  return Boolean(findTechnique(termId) ?? findFigure(termId));
}
