import { useSettings } from '../../../context/SettingsContext';
import { describeProject, getStatusName } from '../../../domain/descriptions/project';
import { formatLengthValue } from '../../../domain/length';
import { StatTile } from '../../ui/StatTile';
import { SummaryPanel } from '../../ui/SummaryPanel';

export function ProjectSummary({ project }) {
  const { units } = useSettings();
  return (
    <SummaryPanel
      overline={getStatusName(project.status)}
      title={project.name}
      subtitle={describeProject(project)}
    >
      <StatTile label="Base" value={formatLengthValue(project.diameterMm, units)} unit={units} />
      <StatTile label="Rounds" value={project.rounds} />
      <StatTile label="Rods in all" value={project.cuttingList.totalRodCount} />
    </SummaryPanel>
  );
}
