import { useWindowDimensions } from 'react-native';

import { BenchActions } from '../components/bench/BenchActions';
import { BenchHeader } from '../components/bench/BenchHeader';
import { BenchLayout } from '../components/bench/BenchLayout';
import { BenchPreview } from '../components/bench/BenchPreview';
import { DesignFields } from '../components/bench/DesignFields';
import { LiveResults } from '../components/bench/LiveResults';
import { Screen } from '../components/layout/Screen';
import { useBenchActions, useBenchDesign } from '../context/BenchDesignContext';
import { calculateBenchResults } from '../domain/benchResults';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

const MIN_FOOTER_WINDOW_HEIGHT = 560;

export function BenchScreen() {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasFooter = height / fontScale >= MIN_FOOTER_WINDOW_HEIGHT && !isKeyboardVisible;
  return (
    <Screen header={<BenchHeader />} footer={hasFooter && <BenchActions />} isScrollable={false}>
      <BenchLayout preview={<BenchPreview />} results={<BenchResults />}>
        <BenchFields />
        {!hasFooter && <BenchActions />}
      </BenchLayout>
    </Screen>
  );
}

// Each part reads the design itself, so that a step does not re-render the layout around it.
function BenchResults() {
  const design = useBenchDesign();
  const { changeDesign } = useBenchActions();
  return (
    <LiveResults design={design} results={calculateBenchResults(design)} onChange={changeDesign} />
  );
}

function BenchFields() {
  const design = useBenchDesign();
  const { changeDesign } = useBenchActions();
  return <DesignFields design={design} hasSliders onChange={changeDesign} />;
}
