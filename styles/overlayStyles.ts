import {
  BUTTON_HEIGHT,
  GUTTER,
  MAX_PORTRAIT_WIDTH,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from './dimensions';
import { createThemedStyles } from './theme';

export const useOverlayStyles = createThemedStyles(colors => ({
  sheetLayer: { position: 'absolute', inset: 0 },
  hidden: { display: 'none' },
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: '#000000' },
  keyboardAvoider: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_PORTRAIT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  sheetHeader: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  sheetContent: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  sheetFooter: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },

  toast: {
    width: '92%',
    maxWidth: MAX_PORTRAIT_WIDTH,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.text,
  },
  errorToast: { backgroundColor: colors.error },
  toastAction: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
}));
