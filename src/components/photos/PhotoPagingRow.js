import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { formatTimestamp } from '../../domain/descriptions/times';
import { radii, spacing } from '../../styles/metrics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** The current photo's date, between the tap alternatives to swiping. */
export function PhotoPagingRow({ photos, index, onChangeIndex }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        icon="back"
        label="Previous photo"
        isDisabled={index === 0}
        onPress={() => onChangeIndex(index - 1)}
        style={styles.button}
      />
      <Text preset="label" color="textSecondary" isCentered style={styles.date}>
        {formatTimestamp(photos[index].takenAt)}
      </Text>
      <IconButton
        icon="forward"
        label="Next photo"
        isDisabled={index === photos.length - 1}
        onPress={() => onChangeIndex(index + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  button: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.controlBorder },
}));
