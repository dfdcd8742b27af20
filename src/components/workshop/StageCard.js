import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { describeStage } from '../../domain/descriptions/weaving';
import { useOpenTerm } from '../../hooks/useOpenTerm';
import { spacing } from '../../styles/metrics';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

export const StageCard = memo(function StageCard({ project, stageId }) {
  const openTerm = useOpenTerm();
  const { units } = useSettings();
  const { title, instruction, termId, rods } = describeStage(project, stageId, units);
  const action = { label: 'Show how', onPress: () => openTerm(termId) };

  return (
    <Card title={title} action={action} style={styles.card}>
      <Text>{instruction}</Text>
      {rods.length > 0 && (
        <>
          <Divider />
          <View>
            {rods.map(({ quantity, detail }) => (
              <Text key={detail} preset="caption">
                <Text preset="captionStrong">{quantity}</Text>
                <Text preset="caption" color="textSecondary">{` · ${detail}`}</Text>
              </Text>
            ))}
          </View>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
