import { getMaterial } from '../../content/library';
import { describeDuration } from '../../domain/descriptions/quantities';
import { describeSoakSummary } from '../../domain/descriptions/soak';
import { buildSoakState, isBatchOverdue } from '../../domain/soakState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { TermLinks } from '../glossary/TermLinks';
import { Card } from '../ui/Card';
import { StatTile } from '../ui/StatTile';
import { SummaryPanel } from '../ui/SummaryPanel';
import { Text } from '../ui/Text';
import { BatchCard } from './BatchCard';
import { UnusedBatchBanners } from './UnusedBatchBanners';
import { WeaveTimeCard } from './WeaveTimeCard';

const TERM_IDS = ['soaking', 'bend-test', 'mellowing', 'over-soaking'];

export function SoakPlan({
  project,
  onPickWeaveTime,
  onChangeWeaveTime,
  onEditBatch,
  onChangeBatch,
}) {
  const now = useCurrentTime();
  const state = buildSoakState(project, now);
  const material = getMaterial(project.materialId);
  const { sizeTotals, totalRodCount } = project.cuttingList;
  // WeaveTimeCard reports a conflict beside its remedy, so the panel does not repeat it.
  const summaryState = state.conflict ? { ...state, weaveAt: null, conflict: null } : state;
  const { text, advice } = describeSoakSummary(summaryState, now);
  const shouldListBatchesFirst = state.batches.some(
    (batch) => batch.phase === 'testing' || isBatchOverdue(batch),
  );
  const weaveTimeCard = !state.isWeaving && (
    <WeaveTimeCard
      state={state}
      now={now}
      onPick={(mode) => onPickWeaveTime({ ...state, mode })}
      onChange={onChangeWeaveTime}
    />
  );

  return (
    <>
      <SummaryPanel overline={material.name} title={text} subtitle={advice}>
        <StatTile label="Rods" value={totalRodCount} />
        <StatTile label="Mellow" {...describeDuration(material.mellowHours)} />
        <StatTile label="Use within" {...describeDuration(material.shelfLifeHours)} />
      </SummaryPanel>
      <UnusedBatchBanners project={project} batches={state.batches} />
      {!shouldListBatchesFirst && weaveTimeCard}
      {state.batches.map((batch) => (
        <BatchCard
          key={batch.sizeId}
          batch={batch}
          rodCount={sizeTotals.find(({ sizeId }) => sizeId === batch.sizeId).rodCount}
          now={now}
          onChange={onChangeBatch}
          onEdit={onEditBatch}
        />
      ))}
      {shouldListBatchesFirst && weaveTimeCard}
      <Card title="Trust the bend test">
        <Text color="textSecondary">
          These times are a guide: cold water and old stock take longer. Withy sends no reminders,
          so set an alarm for a short soak.
        </Text>
        <TermLinks termIds={TERM_IDS} />
      </Card>
    </>
  );
}
