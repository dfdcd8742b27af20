import { memo } from 'react';

import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';

export const WeavingHeader = memo(function WeavingHeader({ title, stageId, onSelectStage }) {
  return (
    <ScreenHeader title={title}>
      {stageId !== 'finish' && (
        <Button
          label="Finish"
          aria-label="Finish stage"
          variant="plain"
          onPress={() => onSelectStage('finish')}
        />
      )}
    </ScreenHeader>
  );
});
