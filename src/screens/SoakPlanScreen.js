import { useState } from 'react';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ProjectLoader } from '../components/projects/ProjectLoader';
import { BatchTimeDialog } from '../components/workshop/BatchTimeDialog';
import { SoakPlan } from '../components/workshop/SoakPlan';
import { WeaveTimeDialog } from '../components/workshop/WeaveTimeDialog';
import { useShowToast } from '../context/ToastContext';
import { getBatchTimes, validateBatchTimes } from '../domain/soakRecord';
import { useProjectMutation } from '../hooks/queries/useProjectMutation';
import { saveBatchTimes, saveWeaveTime } from '../services/workshopService';

const TITLE = 'Soak plan';

export function SoakPlanScreen({ route }) {
  return (
    <ProjectLoader projectId={route.params.projectId} title={TITLE}>
      {(project) => <SoakPlanEditor project={project} />}
    </ProjectLoader>
  );
}

function SoakPlanEditor({ project }) {
  const showToast = useShowToast();
  const [weaveTimeEdit, setWeaveTimeEdit] = useState(null);
  const [batchEdit, setBatchEdit] = useState(null);
  const { mutate: storeWeaveTime } = useProjectMutation((adapters, weaveAt) =>
    saveWeaveTime(adapters, project.id, weaveAt),
  );
  const { mutate: storeBatchTimes } = useProjectMutation((adapters, times) =>
    saveBatchTimes(adapters, project.id, times),
  );

  function changeWeaveTime(weaveAt) {
    setWeaveTimeEdit(null);
    storeWeaveTime(weaveAt);
  }

  function showUndoToast(previousTimes) {
    const action = { label: 'Undo', onPress: () => storeBatchTimes(previousTimes) };
    showToast({ message: 'Recorded time removed', action });
  }

  function changeBatch(batch, changes) {
    setBatchEdit(null);
    const previousTimes = getBatchTimes(batch);
    const times = { ...previousTimes, ...changes };
    const isTimeDeleted = Object.keys(changes).some(
      (field) => previousTimes[field] && !times[field],
    );
    const message = validateBatchTimes(times, new Date());
    if (message) showToast({ tone: 'warning', message });
    else storeBatchTimes(times, { onSuccess: () => isTimeDeleted && showUndoToast(previousTimes) });
  }

  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <SoakPlan
        project={project}
        onPickWeaveTime={setWeaveTimeEdit}
        onChangeWeaveTime={changeWeaveTime}
        onEditBatch={(batch, field) => setBatchEdit({ batch, field })}
        onChangeBatch={changeBatch}
      />
      {weaveTimeEdit && (
        <WeaveTimeDialog
          {...weaveTimeEdit}
          onConfirm={changeWeaveTime}
          onCancel={() => setWeaveTimeEdit(null)}
        />
      )}
      {batchEdit && (
        <BatchTimeDialog
          field={batchEdit.field}
          initialValue={batchEdit.batch[batchEdit.field === 'soakedAt' ? 'soakAt' : 'mellowAt']}
          onConfirm={(instant) => changeBatch(batchEdit.batch, { [batchEdit.field]: instant })}
          onCancel={() => setBatchEdit(null)}
        />
      )}
    </Screen>
  );
}
