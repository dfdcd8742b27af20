import { useWindowDimensions, View } from 'react-native';

import { useSettings } from '../../../context/SettingsContext';
import { isKnownDesign } from '../../../domain/design';
import { useElementSize } from '../../../hooks/useElementSize';
import { sizes } from '../../../styles/metrics';
import { BasketDrawing } from '../../drawing/BasketDrawing';
import { SquaredGrid } from '../../drawing/SquaredGrid';
import { CoverPhoto } from '../../photos/CoverPhoto';
import { Card } from '../../ui/Card';

const MIN_DRAWING_HEIGHT = 196;
// Relative to the window's short side, so that the drawing also fits a phone in landscape.
const DRAWING_HEIGHT_RATIO = 0.5;

/** The cover photo, or the drawing for a project that has no photo. */
export function ProjectCover({ project }) {
  const { units } = useSettings();
  const windowSize = useWindowDimensions();
  const [size, measureElement] = useElementSize();
  if (project.coverPhotoId) return <CoverPhoto project={project} />;
  if (!isKnownDesign(project)) return null;

  const shortSide = Math.min(windowSize.width, windowSize.height, sizes.contentMaxWidth);
  const height = Math.max(MIN_DRAWING_HEIGHT, shortSide * DRAWING_HEIGHT_RATIO);
  return (
    <Card isFlush>
      <SquaredGrid />
      <View onLayout={measureElement} style={{ height }}>
        {size ? <BasketDrawing design={project} units={units} {...size} /> : null}
      </View>
    </Card>
  );
}
