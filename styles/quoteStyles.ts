import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './dimensions';
import { createThemedStyles } from './theme';

export const useQuoteStyles = createThemedStyles(colors => ({
  tierColumns: { flexDirection: 'row', gap: SPACING.sm },
  tierTile: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  tierHeading: { borderRadius: RADIUS.tile, backgroundColor: colors.primaryTint },

  lineCard: { gap: 0, padding: 0, overflow: 'hidden' },
  lineTitle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  lineControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  lineAmounts: { marginLeft: 'auto', alignItems: 'flex-end' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.panel,
  },
  stepperValue: { minWidth: SPACING.xl },
}));
