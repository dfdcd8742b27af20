import { useState } from 'react';

import { combineDayAndTime } from '../../domain/calendarDate';
import { DateTimeDialog } from '../ui/DateTimeDialog';

const EVENT_PHRASES = { soakedAt: 'go in', removedAt: 'come out' };

/** Asks for the day and then the time, since only the two together can be validated. */
export function BatchTimeDialog({ field, initialValue, onConfirm, onCancel }) {
  const [day, setDay] = useState(null);
  return (
    <DateTimeDialog
      title={`${day ? 'What time' : 'Which day'} did they ${EVENT_PHRASES[field]}?`}
      mode={day ? 'time' : 'date'}
      initialValue={initialValue}
      onConfirm={day ? (time) => onConfirm(combineDayAndTime(day, time)) : setDay}
      onCancel={onCancel}
    />
  );
}
