import { pickDesign } from '../domain/design';

export function saveBenchDesign({ storage }, design) {
  return storage.benchState.put(pickDesign(design));
}
