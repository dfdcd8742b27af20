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
      <BenchEditor>{!hasFooter && <BenchActions />}</BenchEditor>
    </Screen>
  );
}

/** Reads the design below Screen, so that a step re-renders only what shows the design. */
function BenchEditor({ children }) {
  const design = useBenchDesign();
  const { changeDesign } = useBenchActions();
  const results = calculateBenchResults(design);
  return (
    <BenchLayout
      preview={<BenchPreview design={design} warnings={results.warnings} onChange={changeDesign} />}
      results={<LiveResults design={design} results={results} onChange={changeDesign} />}
    >
      <DesignFields design={design} hasSliders onChange={changeDesign} />
      {children}
    </BenchLayout>
  );
}
