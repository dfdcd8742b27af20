import { useSettings } from '../../../context/SettingsContext';
import { formatBaseSizeValue } from '../../../domain/descriptions/design';
import { describeProject, getStatusName } from '../../../domain/descriptions/project';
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
      <StatTile label="Base" value={formatBaseSizeValue(project, units)} unit={units} />
      <StatTile label="Whole basket" value={project.cuttingList.totalRodCount} unit="rods" />
    </SummaryPanel>
  );
}
