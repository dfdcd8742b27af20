import { describeStatusChangeLoss } from '../../../domain/descriptions/project';
import { describeWriteError } from '../../../domain/descriptions/writeError';
import { PROJECT_STATUSES } from '../../../domain/projectStatus';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconDisc } from '../../ui/IconDisc';
import { OptionList } from '../../ui/OptionList';
import { STATUS_APPEARANCE } from '../statusAppearance';

const DISC_SIZE = 36;
const STATUS_SUMMARIES = {
  planned: 'Not begun yet',
  soaking: 'The rods are in the water',
  inProgress: 'Being woven',
  finished: 'Bordered and trimmed',
  abandoned: 'Set aside for now',
};
const STATUS_OPTIONS = PROJECT_STATUSES.map(({ id, name }) => {
  const { icon, tone } = STATUS_APPEARANCE[id];
  const picture = <IconDisc icon={icon} tone={tone} size={DISC_SIZE} />;
  return { id, name, summary: STATUS_SUMMARIES[id], picture };
});

export function StatusDialog({ project, writeError, onSelect, onClose }) {
  const now = useCurrentTime();
  return (
    <Dialog
      title="Change status"
      message={describeStatusChangeLoss(project, now)}
      onClose={onClose}
    >
      {writeError ? <Banner tone="danger" message={describeWriteError(writeError)} /> : null}
      <OptionList
        label="Status"
        options={STATUS_OPTIONS}
        selectedId={project.status}
        onSelect={onSelect}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
