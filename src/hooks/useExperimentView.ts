import { useCallback, useMemo } from 'react';
import { getExperimentView } from '../domain/experimentViews';
import { upsertRecord } from '../domain/records';
import type { ExperimentView } from '../types/records';
import { useAppContext } from './useAppContext';
import { useDocument } from './useDocument';

export function useExperimentView(experimentId: string) {
  const { store } = useAppContext();
  const records = useDocument('experimentViews');
  const view = useMemo(() => getExperimentView(records, experimentId), [records, experimentId]);
  const updateView = useCallback(
    (updater: (current: ExperimentView) => ExperimentView) => {
      void store.updateDocument('experimentViews', stored =>
        upsertRecord(stored, 'experimentId', updater(getExperimentView(stored, experimentId))),
      );
    },
    [store, experimentId],
  );
  return { view, updateView };
}
