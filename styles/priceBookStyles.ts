import { createThemedStyles } from './theme';

export const SWIPE_ACTION_WIDTH = 104;

export const usePriceBookStyles = createThemedStyles(colors => ({
  swipeableRow: { padding: 0, backgroundColor: colors.background },
  deleteAction: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorTint,
  },
}));
