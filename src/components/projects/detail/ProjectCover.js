import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../../context/SettingsContext';
import { isKnownDesign } from '../../../domain/design';
import { useElementSize } from '../../../hooks/useElementSize';
import { BasketDrawing } from '../../drawing/BasketDrawing';
import { SquaredGrid } from '../../drawing/SquaredGrid';
import { CoverPhoto } from '../../photos/CoverPhoto';
import { Card } from '../../ui/Card';

const DRAWING_HEIGHT = 196;

/** The cover photo, or the drawing for a project that has no photo. */
export function ProjectCover({ project }) {
  const { units } = useSettings();
  const [size, measureElement] = useElementSize();
  if (project.coverPhotoId) return <CoverPhoto project={project} />;
  if (!isKnownDesign(project)) return null;

  return (
    <Card isFlush>
      <SquaredGrid />
      <View onLayout={measureElement} style={styles.drawingArea}>
        {size ? <BasketDrawing design={project} units={units} {...size} /> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawingArea: { height: DRAWING_HEIGHT },
});
