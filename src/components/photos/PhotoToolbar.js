import { StyleSheet, View } from 'react-native';

import { useSetCoverPhoto } from '../../hooks/queries/usePhotos';
import { spacing } from '../../styles/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function PhotoToolbar({ photo, isCover, pager, onDelete }) {
  const { mutate: setCoverPhoto } = useSetCoverPhoto();
  const isFitted = pager.mode === 'fitted';
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon={isFitted ? 'zoomIn' : 'zoomOut'}
        label={isFitted ? 'Zoom in' : 'Zoom out'}
        isDisabled={photo.isMissing && isFitted}
        onPress={() => pager.changeMode(isFitted ? 'buttonZoom' : 'fitted')}
      />
      <ToolbarButton
        icon={isCover ? 'cover' : 'coverOff'}
        label={isCover ? 'Cover' : 'Make cover'}
        color={isCover ? 'primary' : 'textPrimary'}
        isDisabled={photo.isMissing}
        // Not dimmed while it is the cover, because it then shows a state.
        disabled={photo.isMissing || isCover}
        onPress={() => setCoverPhoto(photo.id)}
      />
      <ToolbarButton icon="delete" label="Delete photo" color="danger" onPress={onDelete} />
    </View>
  );
}

function ToolbarButton({ icon, label, color, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={24} color={color} />
      <Text preset="captionStrong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.xs },
});
