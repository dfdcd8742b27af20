import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { combineDayAndTime } from '../../domain/calendarDate';
import { DateTimeDialog } from '../ui/DateTimeDialog';

const DEFAULT_WEAVE_HOUR = 9;

function calculateDefaultWeaveAt(earliestWeaveAt) {
  const candidate = setHours(startOfDay(earliestWeaveAt), DEFAULT_WEAVE_HOUR);
  return candidate < earliestWeaveAt ? addDays(candidate, 1) : candidate;
}

/** Changes either the day or the time of weaveAt, as mode says, and keeps the other. */
export function WeaveTimeDialog({ mode, weaveAt, earliestWeaveAt, onConfirm, onCancel }) {
  const initialValue = weaveAt ?? calculateDefaultWeaveAt(earliestWeaveAt);
  const isDay = mode === 'date';
  return (
    <DateTimeDialog
      title={isDay ? 'Which day will you weave?' : 'What time will you start?'}
      mode={mode}
      initialValue={initialValue}
      onConfirm={(value) =>
        onConfirm(
          isDay ? combineDayAndTime(value, initialValue) : combineDayAndTime(initialValue, value),
        )
      }
      onCancel={onCancel}
    />
  );
}
