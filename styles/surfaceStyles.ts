import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACING } from './dimensions';
import { PAPER_COLOR } from './palette';
import { createThemedStyles } from './theme';

export const useSurfaceStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.04)',
  },
  panel: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.panel,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.primaryTint,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.capsule,
  },

  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  noticeContent: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },

  // iOS draws a dashed border only on all four sides, so a clipped box provides one dashed edge.
  dashedRuleClip: { height: 1, marginVertical: SPACING.xs, overflow: 'hidden' },
  dashedRule: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },

  statisticsStrip: { flexDirection: 'row', padding: SPACING.sm },
  statistic: { flex: 1, alignItems: 'center', gap: 2 },
  progressBar: { height: 10, borderRadius: RADIUS.capsule },
  imageFrame: {
    height: 120,
    overflow: 'hidden',
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: PAPER_COLOR,
    pointerEvents: 'none',
  },
  image: { flex: 1 },
  stateMessage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xl,
  },

  listRow: {
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
  listSubtitle: { flexShrink: 1, marginRight: 'auto' },
  listDivider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: GUTTER,
    backgroundColor: colors.divider,
  },
  groupHeader: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.panel,
  },
  uppercase: { textTransform: 'uppercase', letterSpacing: 0.6 },
  menuRow: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
}));
