import { BORDER_WIDTH, BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from './dimensions';
import { createThemedStyles } from './theme';

const SWITCH_THUMB_SIZE = 24;

export const useFormStyles = createThemedStyles(colors => ({
  inputBox: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedInputBox: { borderColor: colors.primary },
  invalidInputBox: { borderColor: colors.error },
  searchBox: { minHeight: MIN_TOUCH_SIZE, paddingRight: 0, gap: SPACING.sm },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, color: colors.text },
  multilineInput: {
    minHeight: 96,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },

  switchTrack: {
    width: 52,
    padding: SPACING.xs,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.border,
  },
  activeSwitchTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  switchThumb: {
    width: SWITCH_THUMB_SIZE,
    height: SWITCH_THUMB_SIZE,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.surface,
  },
}));
