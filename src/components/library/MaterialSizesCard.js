import { describeSoakRange, formatQuantity } from '../../domain/descriptions/quantities';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { RodSizeTable } from './RodSizeTable';

function formatHours(hours) {
  return formatQuantity(describeSoakRange({ min: hours, max: hours }));
}

export function MaterialSizesCard({ material, units }) {
  const isSoaked = material.soakHourRangeBySizeId !== null;
  return (
    <Card title={isSoaked ? 'Sizes and soak times' : 'Sizes'}>
      <RodSizeTable material={material} units={units} />
      <Text color="textSecondary">
        {isSoaked
          ? `Test from the shorter time: cold water and old stock take longer. Then mellow for ${formatHours(material.mellowHours)} and weave within ${formatHours(material.shelfLifeHours)}.`
          : 'Do not soak it. Weave it fresh, within about eight weeks of cutting.'}
      </Text>
    </Card>
  );
}
