import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../../context/SettingsContext';
import { describeWarning } from '../../../domain/descriptions/warnings';
import { isKnownDesign } from '../../../domain/design';
import { spacing } from '../../../styles/metrics';
import { CuttingListButton } from '../../bench/CuttingListButton';
import { ResultsStrip } from '../../bench/ResultsStrip';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { UnknownDesignBanner } from '../UnknownDesignBanner';

export function SavedResultsCard({ project }) {
  const navigation = useNavigation();
  const { units } = useSettings();
  return (
    <Card title="Saved results">
      <ResultsStrip results={project} stakeCount={project.stakes} style={styles.strip} />
      <Text preset="caption" color="textSecondary">
        Total counts the stakes and siding only.
      </Text>
      {project.warnings.map((code) => {
        const { title, tone, reason } = describeWarning(code, project, units);
        return <Banner key={code} tone={tone} title={title} message={reason} />;
      })}
      {!isKnownDesign(project) && <UnknownDesignBanner />}
      <CuttingListButton
        cuttingList={project.cuttingList}
        onPress={() => navigation.navigate('CuttingList', { projectId: project.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ strip: { marginHorizontal: -spacing.lg } });
