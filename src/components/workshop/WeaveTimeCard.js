import { describeSoakConflict } from '../../domain/descriptions/soak';
import { formatClockTime, formatShortDay } from '../../domain/descriptions/times';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';

/** state is from buildSoakState. onPick receives the picker mode, 'date' or 'time'. */
export function WeaveTimeCard({ state, now, onPick, onChange }) {
  const { weaveAt, conflict, earliestWeaveAt } = state;
  if (!weaveAt) {
    return (
      <Card title="When do you want to weave?">
        <Button
          label="Choose a day"
          icon="calendar"
          variant="secondary"
          onPress={() => onPick('date')}
        />
      </Card>
    );
  }

  const day = formatShortDay(weaveAt, now);
  const time = formatClockTime(weaveAt);
  const isEarliest = weaveAt.getTime() === earliestWeaveAt.getTime();
  const conflictText = conflict && describeSoakConflict(state, now);
  return (
    <Card
      title="Weaving day"
      action={{
        label: 'Clear',
        'aria-label': 'Clear the weaving day',
        onPress: () => onChange(null),
      }}
    >
      <ButtonRow>
        <Button
          label={day}
          aria-label={`Weaving day: ${day}`}
          icon="calendar"
          variant="secondary"
          onPress={() => onPick('date')}
        />
        <Button
          label={time}
          aria-label={`Weaving time: ${time}`}
          icon="clock"
          variant="secondary"
          onPress={() => onPick('time')}
        />
      </ButtonRow>
      {conflictText && (
        <Banner
          isAlert
          tone="warning"
          title={conflictText.text}
          message={conflictText.advice}
          action={
            !isEarliest && { label: 'Use the earliest', onPress: () => onChange(earliestWeaveAt) }
          }
        />
      )}
    </Card>
  );
}
