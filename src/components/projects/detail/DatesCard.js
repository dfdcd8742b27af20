import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../../context/AppearanceContext';
import { parseCalendarDate, toCalendarDate } from '../../../domain/calendarDate';
import { formatCalendarDate } from '../../../domain/descriptions/times';
import { validateProjectDates } from '../../../domain/project';
import { useProjectMutation } from '../../../hooks/queries/useProjectMutation';
import { changeProjectDates } from '../../../services/projectService';
import { spacing } from '../../../styles/metrics';
import { buildTableRow } from '../../../styles/sharedStyles';
import { Card } from '../../ui/Card';
import { DateTimeDialog } from '../../ui/DateTimeDialog';
import { FieldMessage } from '../../ui/FieldMessage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const DATE_LABELS = { startedAt: 'Start date', finishedAt: 'Finish date' };

export function DatesCard({ project }) {
  const [editedField, setEditedField] = useState(null);
  const [validationMessage, setValidationMessage] = useState(null);
  const mutation = useProjectMutation((adapters, dates) =>
    changeProjectDates(adapters, project.id, dates),
  );
  const { status, startedAt, finishedAt } = project;
  const isStartClearable = startedAt !== null && (status === 'planned' || status === 'soaking');

  function changeDates(dates) {
    const message = validateProjectDates({ startedAt, finishedAt, ...dates }, new Date());
    setEditedField(null);
    setValidationMessage(message);
    if (!message) mutation.mutate(dates);
  }

  return (
    <Card
      title="Dates"
      action={
        isStartClearable && {
          label: 'Clear start',
          onPress: () => changeDates({ startedAt: null }),
        }
      }
    >
      <View>
        <DateRow
          label={DATE_LABELS.startedAt}
          calendarDate={startedAt}
          emptyText="Not set"
          onPress={() => setEditedField('startedAt')}
        />
        <DateRow
          label={DATE_LABELS.finishedAt}
          calendarDate={finishedAt}
          emptyText="Not finished"
          onPress={status === 'finished' ? () => setEditedField('finishedAt') : undefined}
        />
      </View>
      <FieldMessage message={validationMessage} />
      {editedField ? (
        <DateTimeDialog
          title={DATE_LABELS[editedField]}
          mode="date"
          initialValue={parseCalendarDate(project[editedField] ?? finishedAt) ?? new Date()}
          onConfirm={(date) => changeDates({ [editedField]: toCalendarDate(date) })}
          onCancel={() => setEditedField(null)}
        />
      ) : null}
    </Card>
  );
}

/** A button if onPress is given, and read-only otherwise. */
function DateRow({ label, calendarDate, emptyText, onPress }) {
  const styles = useStyles();
  const dateText = calendarDate ? formatCalendarDate(calendarDate) : emptyText;
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { accessible: true, role: 'group' };
  return (
    <Container aria-label={`${label}: ${dateText}`} style={styles.row} {...containerProps}>
      <View style={styles.labels}>
        <Text preset="caption" color="textSecondary">
          {label}
        </Text>
        <Text preset={calendarDate ? 'bodyStrong' : 'body'}>{dateText}</Text>
      </View>
      {onPress ? <Icon name="calendar" color="primary" /> : null}
    </Container>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    ...buildTableRow(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
}));
