import { createContext, use, useEffect, useMemo, useReducer } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { applyDesignChange, DEFAULT_DESIGN, normalizeDesign } from '../domain/design';
import { useFlushOnBackground } from '../hooks/useFlushOnBackground';
import { useStableCallback } from '../hooks/useStableCallback';
import { saveBenchDesign } from '../services/benchService';
import { useAdapters } from './AdaptersContext';
import { useShowWriteError } from './ToastContext';

const SAVE_DELAY_MS = 400;

const BenchDesignContext = createContext(null);
const BenchActionsContext = createContext(null);

function reduceBenchState(state, action) {
  switch (action.type) {
    case 'change':
      return { design: applyDesignChange(state.design, action.changes), shouldSave: true };
    case 'load':
      return { design: normalizeDesign(action.design), shouldSave: true };
    case 'clear':
      return { design: DEFAULT_DESIGN, shouldSave: false };
    default:
      throw new Error(`Unknown action.type: ${action.type}`);
  }
}

export function BenchDesignProvider({ initialDesign, children }) {
  const adapters = useAdapters();
  const showWriteError = useShowWriteError();
  const [{ design, shouldSave }, dispatch] = useReducer(reduceBenchState, {
    design: initialDesign,
    shouldSave: false,
  });
  const saveDesign = useDebouncedCallback(
    (latestDesign) => saveBenchDesign(adapters, latestDesign).catch(showWriteError),
    SAVE_DELAY_MS,
  );

  useEffect(() => {
    if (shouldSave) saveDesign(design);
  }, [design, shouldSave, saveDesign]);

  useFlushOnBackground(saveDesign);

  const getDesign = useStableCallback(() => design);
  const actions = useMemo(
    () => ({
      getDesign,
      changeDesign: (changes) => dispatch({ type: 'change', changes }),
      loadDesign: (loadedDesign) => dispatch({ type: 'load', design: loadedDesign }),
      clearDesign: () => dispatch({ type: 'clear' }),
      flushPendingSave: () => saveDesign.flush(),
    }),
    [getDesign, saveDesign],
  );

  return (
    <BenchActionsContext value={actions}>
      <BenchDesignContext value={design}>{children}</BenchDesignContext>
    </BenchActionsContext>
  );
}

/** Re-renders the caller on every bench step. An event handler uses useBenchActions instead. */
export function useBenchDesign() {
  return use(BenchDesignContext);
}

export function useBenchActions() {
  return use(BenchActionsContext);
}
