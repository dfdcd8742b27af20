import { useCallback, useState } from 'react';

/** Returns [size, onLayout]. size is null until the first layout. */
export function useElementSize() {
  const [size, setSize] = useState(null);

  const measureElement = useCallback(({ nativeEvent: { layout } }) => {
    const width = Math.floor(layout.width);
    const height = Math.floor(layout.height);
    // A hidden screen can report a width of 0; keeping the last size avoids a redraw.
    if (width === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);

  return [size, measureElement];
}
