import { describeUnusedBatch } from '../../domain/descriptions/soak';
import { listUnusedBatchRecords } from '../../domain/soakState';
import { Banner } from '../ui/Banner';

export function UnusedBatchBanners({ project, batches }) {
  return listUnusedBatchRecords(project, batches)
    .map(describeUnusedBatch)
    .map((message) => <Banner key={message} message={message} />);
}
