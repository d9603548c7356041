import {
  BORDER_WIDTH,
  BUTTON_HEIGHT,
  LARGE_BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from './dimensions';
import { createThemedStyles } from './theme';

export const useButtonStyles = createThemedStyles(colors => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  large: { minHeight: LARGE_BUTTON_HEIGHT },
  filled: { backgroundColor: colors.primary, paddingHorizontal: SPACING.lg },
  outline: { backgroundColor: colors.surface, borderColor: colors.border },
  text: {},
  danger: { backgroundColor: colors.errorTint, borderColor: colors.error },
  filledPressed: { backgroundColor: colors.primaryPressed },
  pressed: { backgroundColor: colors.divider },
  disabled: { opacity: 0.5 },
  title: { flexShrink: 1 },
  buttonRowItem: { flexGrow: 1, maxWidth: '100%' },

  iconButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },

  choice: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChoice: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  chip: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.capsule,
  },
  controlRow: { flexDirection: 'row', gap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
}));
