import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { InvalidInputContext } from '../../../context/InvalidInputContext';
import { describeStatusChangeLoss } from '../../../domain/descriptions/project';
import { describeWriteError } from '../../../domain/descriptions/writeError';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../../domain/project';
import { hasUnsavedChanges } from '../../../domain/projectDraft';
import { PROJECT_STATUSES } from '../../../domain/projectStatus';
import { useProject } from '../../../hooks/queries/useProject';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useProjectForm } from '../../../hooks/useProjectForm';
import { spacing } from '../../../styles/metrics';
import { Banner } from '../../ui/Banner';
import { ChipGroup } from '../../ui/ChipGroup';
import { Divider } from '../../ui/Divider';
import { FieldMessage } from '../../ui/FieldMessage';
import { scrollToFocusedInput } from '../../ui/scrollIntoView';
import { SheetContent } from '../../ui/SheetContent';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { DesignSection } from './DesignSection';
import { PinnedResults } from './PinnedResults';

const RESTORED_MESSAGE = 'Withy closed before you saved this. Here it is as you left it.';
const DRAFT_FAILURE_MESSAGE = 'No draft could be kept, so save before you leave Withy.';

/** Holds the input state itself: state passed through the sheet's portal makes the caret jump. */
export function ProjectForm({ draft, hasDraftWriteFailed, onChange, onSaved, onCancel }) {
  const scrollRef = useRef(null);
  const nameInputRef = useRef(null);
  const invalidInputRef = useRef(null);

  function focusNameField() {
    scrollRef.current.scrollTo({ y: 0 });
    nameInputRef.current.focus();
  }

  const form = useProjectForm({ draft, onChange, onSaved, onInvalidName: focusNameField });

  function submitIfValid() {
    if (invalidInputRef.current) invalidInputRef.current.showError();
    else form.submitForm();
  }

  return (
    <SheetContent
      title={getTitle(draft)}
      onClose={onCancel}
      action={{ label: 'Save', isBusy: form.isSaving, onPress: submitIfValid }}
      scrollRef={scrollRef}
      pinnedContent={
        <>
          {draft.isNotesOnly ? (
            <Divider />
          ) : (
            <PinnedResults design={form.fields.design} onChange={form.changeDesign} />
          )}
          <WriteFailure saveError={form.saveError} hasDraftWriteFailed={hasDraftWriteFailed} />
        </>
      }
    >
      {hasUnsavedChanges(draft) && <Banner isAlert message={RESTORED_MESSAGE} />}
      {!draft.isNotesOnly && (
        <InvalidInputContext value={invalidInputRef}>
          <MainFields form={form} nameInputRef={nameInputRef} />
        </InvalidInputContext>
      )}
      {draft.projectId ? (
        <StatusChangeNotice projectId={draft.projectId} status={form.fields.status} />
      ) : null}
      <TextField
        multiline
        isFullHeight={draft.isNotesOnly}
        label="Notes"
        placeholder="Who it is for, what to try, what you learnt"
        value={form.fields.notes}
        onChangeText={(notes) => form.changeFields({ notes })}
        maxLength={MAX_NOTES_LENGTH}
        // Each new line grows the field towards the keyboard.
        onLayout={() => scrollToFocusedInput(scrollRef.current)}
      />
    </SheetContent>
  );
}

function getTitle({ projectId, isNotesOnly }) {
  if (isNotesOnly) return 'Your notes';
  return projectId ? 'Edit project' : 'New project';
}

function MainFields({ form, nameInputRef }) {
  const { fields, nameError, changeFields, changeDesign } = form;
  return (
    <>
      <TextField
        ref={nameInputRef}
        label="Name"
        placeholder="What will you call it?"
        value={fields.name}
        onChangeText={(name) => changeFields({ name })}
        maxLength={MAX_NAME_LENGTH}
        error={nameError}
        returnKeyType="done"
      />
      <DesignSection design={fields.design} onChange={changeDesign} />
      <View style={styles.field}>
        <Text preset="bodyStrong">Status</Text>
        <ChipGroup
          label="Status"
          options={PROJECT_STATUSES}
          selectedId={fields.status}
          onSelect={(status) => changeFields({ status })}
        />
      </View>
    </>
  );
}

function WriteFailure({ saveError, hasDraftWriteFailed }) {
  if (!saveError && !hasDraftWriteFailed) return null;
  return (
    <View style={styles.failure}>
      <Banner
        isAlert
        tone={saveError ? 'danger' : 'warning'}
        message={saveError ? describeWriteError(saveError) : DRAFT_FAILURE_MESSAGE}
      />
    </View>
  );
}

function StatusChangeNotice({ projectId, status }) {
  const { data: project } = useProject(projectId);
  const now = useCurrentTime();
  if (!project || project.status === status) return null;
  return <FieldMessage tone="info" message={describeStatusChangeLoss(project, now, status)} />;
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  failure: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
