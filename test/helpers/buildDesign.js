import { DEFAULT_DESIGN } from '../../src/domain/design';

export function buildDesign(overrides) {
  return { ...DEFAULT_DESIGN, ...overrides };
}
