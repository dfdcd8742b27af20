import { PROJECT_STATUSES } from '../projectStatus';

export function getStatusName(status) {
  return PROJECT_STATUSES.find(({ id }) => id === status).name;
}
