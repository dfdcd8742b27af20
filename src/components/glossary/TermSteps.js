import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { NumberedList } from '../ui/NumberedList';

export function TermSteps({ steps, commonMistake }) {
  return (
    <Card title="Step by step">
      <NumberedList items={steps} />
      <Banner tone="warning" title="The usual mistake" message={commonMistake} />
    </Card>
  );
}
