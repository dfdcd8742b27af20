import { BenchActions } from '../components/bench/BenchActions';
import { BenchCuttingCard } from '../components/bench/BenchCuttingCard';
import { BenchHeader } from '../components/bench/BenchHeader';
import { BenchLayout } from '../components/bench/BenchLayout';
import { BenchPreview } from '../components/bench/BenchPreview';
import { DesignFields } from '../components/bench/DesignFields';
import { LiveResults } from '../components/bench/LiveResults';
import { Screen } from '../components/layout/Screen';
import { useBenchActions, useBenchDesign } from '../context/BenchDesignContext';
import { calculateBenchResults } from '../domain/benchResults';
import { useBenchLayout } from '../hooks/useBenchLayout';

export function BenchScreen() {
  const layout = useBenchLayout();
  return (
    <Screen
      header={<BenchHeader />}
      footer={layout.hasFooter && <BenchActions />}
      isFooterFullWidth
      isScrollable={false}
    >
      <BenchLayout
        layout={layout}
        preview={<BenchPreview isPinned={!layout.hasScrollingPreview} />}
        results={<BenchResults shouldFlagSpacing={!layout.hasPinnedPreview} />}
        cuttingCard={<BenchCuttingCard />}
      >
        <BenchFields isShapeInitiallyExpanded={layout.hasTallColumns} />
        {!layout.hasFooter && <BenchActions />}
      </BenchLayout>
    </Screen>
  );
}

// Each part reads the design itself, so that a step does not re-render the layout around it.
function BenchResults(props) {
  const design = useBenchDesign();
  const { changeDesign } = useBenchActions();
  const results = calculateBenchResults(design);
  return <LiveResults design={design} results={results} onChange={changeDesign} {...props} />;
}

function BenchFields(props) {
  const design = useBenchDesign();
  const { changeDesign } = useBenchActions();
  return <DesignFields design={design} hasSliders onChange={changeDesign} {...props} />;
}
