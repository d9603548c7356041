import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './dimensions';
import { createThemedStyles } from './theme';

export const CHART_HEIGHT = 140;

export const useReportStyles = createThemedStyles(colors => ({
  chart: { flexGrow: 1 },
  month: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selectedMonth: { backgroundColor: colors.primaryTint },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 14, minHeight: 4, borderRadius: 3 },
  // The second series is hollow, so that the two differ without color.
  invoicedBar: { backgroundColor: colors.primary },
  collectedBar: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
  legendSwatch: { height: 14 },
}));
