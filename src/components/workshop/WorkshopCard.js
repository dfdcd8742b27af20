import { isKnownDesign } from '../../domain/design';
import { ActualsCard } from './ActualsCard';
import { SoakCard } from './SoakCard';
import { WeavingCard } from './WeavingCard';

export function WorkshopCard({ project }) {
  if (project.status === 'finished') return <ActualsCard project={project} />;
  if (project.status === 'abandoned' || !isKnownDesign(project)) return null;
  return project.status === 'inProgress' ? (
    <WeavingCard project={project} />
  ) : (
    <SoakCard project={project} />
  );
}
