import { View } from 'react-native';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { RuledRow } from '../ui/RuledRow';
import { Text } from '../ui/Text';

export function TermSteps({ steps, commonMistake }) {
  return (
    <Card title="Step by step">
      <View>
        {steps.map((step, index) => (
          <RuledRow key={step} number={index + 1}>
            <Text>{step}</Text>
          </RuledRow>
        ))}
      </View>
      <Banner tone="warning" title="The usual mistake" message={commonMistake} />
    </Card>
  );
}
