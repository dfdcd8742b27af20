import { View } from 'react-native';

import { RuledRow } from './RuledRow';
import { Text } from './Text';

export function NumberedList({ items }) {
  return (
    <View>
      {items.map((item, index) => (
        <RuledRow key={item} number={index + 1} isNumberAtTop>
          <Text>{item}</Text>
        </RuledRow>
      ))}
    </View>
  );
}
