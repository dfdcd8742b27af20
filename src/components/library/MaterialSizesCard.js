import { formatDuration } from '../../domain/descriptions/quantities';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { RodSizeTable } from './RodSizeTable';

export function MaterialSizesCard({ material, units }) {
  const isSoaked = material.soakHourRangeBySizeId !== null;
  return (
    <Card title={isSoaked ? 'Sizes and soak times' : 'Sizes'}>
      <RodSizeTable material={material} units={units} />
      <Text color="textSecondary">
        {isSoaked
          ? `Start testing the rods at these times: cold water and old stock take longer. Then mellow for ${formatDuration(material.mellowHours)} and weave within ${formatDuration(material.shelfLifeHours)}.`
          : 'Do not soak it. Weave it fresh, within about eight weeks of cutting.'}
      </Text>
    </Card>
  );
}
