import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeFollowingStage, describeStagePosition } from '../../domain/descriptions/weaving';
import { isSoakRequired } from '../../domain/soakSchedule';
import {
  findStageIndex,
  getWeavingProgress,
  listStageFractions,
  listStages,
} from '../../domain/weavingProgress';
import { spacing } from '../../styles/metrics';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ProgressTrack } from './ProgressTrack';
import { StepSummary } from './StepSummary';

export function WeavingCard({ project }) {
  const navigation = useNavigation();
  const progress = getWeavingProgress(project);
  const stages = listStages(project, progress);
  const currentIndex = findStageIndex(stages, progress.stageId);
  const openScreen = (routeName) => navigation.navigate(routeName, { projectId: project.id });

  return (
    <Card>
      <StepSummary
        icon="basket"
        text={describeStagePosition(stages, currentIndex)}
        advice={describeFollowingStage(stages, currentIndex)}
      />
      <View style={styles.tracks}>
        {listStageFractions(stages, currentIndex).map((fraction, index) => (
          <View key={stages[index].id} style={styles.track}>
            <ProgressTrack fraction={fraction} isCurrent={index === currentIndex} />
          </View>
        ))}
      </View>
      <ButtonRow>
        {isSoakRequired(project) && (
          <Button label="Soak plan" variant="secondary" onPress={() => openScreen('SoakPlan')} />
        )}
        <Button label="Continue weaving" onPress={() => openScreen('Weaving')} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  tracks: { flexDirection: 'row', gap: spacing.xs },
  track: { flex: 1 },
});
