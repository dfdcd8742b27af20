import { useNavigation } from '@react-navigation/native';

import { describeSoakSummary } from '../../domain/descriptions/soak';
import { buildSoakState } from '../../domain/soakState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { StepSummary } from './StepSummary';
import { UnusedBatchBanners } from './UnusedBatchBanners';

export function SoakCard({ project }) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const state = buildSoakState(project, now);
  const hasBatches = state.batches.length > 0;
  const hasRecordedBatch = state.batches.some(({ record }) => record);
  const openScreen = (routeName) => navigation.navigate(routeName, { projectId: project.id });

  return (
    <Card>
      <StepSummary
        icon={hasBatches ? 'water' : 'leaf'}
        tone="info"
        {...describeSoakSummary(state, now)}
      />
      {!hasRecordedBatch && <UnusedBatchBanners project={project} batches={state.batches} />}
      <ButtonRow>
        {hasBatches && (
          <Button label="Soak plan" variant="secondary" onPress={() => openScreen('SoakPlan')} />
        )}
        <Button label="Weaving mode" variant="secondary" onPress={() => openScreen('Weaving')} />
      </ButtonRow>
    </Card>
  );
}
