import { StyleSheet } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from './dimensions';
import { createThemedStyles } from './theme';

export const useLayoutStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  stretch: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  centered: { alignItems: 'center' },
  panes: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  splitRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  splitRowStart: { flexGrow: 1, flexShrink: 1 },
  splitRowEnd: { marginLeft: 'auto', alignItems: 'flex-end', maxWidth: '100%' },

  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, padding: GUTTER, paddingTop: SPACING.sm, gap: SPACING.lg },
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm, gap: SPACING.sm },
  emptyList: { paddingTop: MIN_TOUCH_SIZE },
  footerBar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  footer: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm, gap: SPACING.sm },

  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  headerIcon: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  headerText: { flex: 1, paddingHorizontal: SPACING.xs },
}));
