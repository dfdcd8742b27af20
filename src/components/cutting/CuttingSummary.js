import { listCuttingFigures } from '../../domain/descriptions/cuttingTotals';
import { formatCount } from '../../domain/text';
import { StatTile } from '../ui/StatTile';
import { SummaryPanel } from '../ui/SummaryPanel';

export function CuttingSummary({ cuttingList, materialId, basketCount, units }) {
  const scope = basketCount === 1 ? 'Whole basket' : formatCount(basketCount, 'basket');
  return (
    <SummaryPanel
      overline={`${scope}, spares included`}
      title={`${cuttingList.totalRodCount} rods of ${cuttingList.materialName}`}
    >
      {listCuttingFigures(cuttingList, materialId, units).map((figure) => (
        <StatTile key={figure.label} {...figure} />
      ))}
    </SummaryPanel>
  );
}
