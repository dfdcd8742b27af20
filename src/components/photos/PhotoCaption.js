import { createStylesHook } from '../../context/AppearanceContext';
import { MAX_CAPTION_LENGTH } from '../../domain/project';
import { radii, spacing } from '../../styles/metrics';
import { buildCardSurface } from '../../styles/sharedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

export function PhotoCaption({ caption, isEditing, onChange, onStartEditing, onFinishEditing }) {
  const styles = useStyles();
  if (isEditing) {
    return (
      <TextField
        autoFocus
        multiline
        label="Caption"
        placeholder="What does this photo show?"
        value={caption}
        maxLength={MAX_CAPTION_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={onChange}
        onSubmitEditing={onFinishEditing}
      />
    );
  }

  const hasCaption = caption.trim() !== '';
  return (
    <Touchable
      aria-label={hasCaption ? `Edit caption: ${caption}` : 'Add a caption'}
      onPress={onStartEditing}
      style={styles.button}
    >
      <Text color={hasCaption ? 'textPrimary' : 'textSecondary'} style={styles.text}>
        {hasCaption ? caption : 'Add a caption'}
      </Text>
      <Icon name="edit" color="primary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    ...buildCardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
}));
