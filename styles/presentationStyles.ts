import { BORDER_WIDTH, GUTTER, RADIUS, SPACING } from './dimensions';
import { PAPER_COLOR } from './palette';
import { createThemedStyles } from './theme';

export const usePresentationStyles = createThemedStyles(colors => ({
  tileRow: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, borderRadius: RADIUS.card },
  banner: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    backgroundColor: colors.primary,
  },
  pressedBanner: { backgroundColor: colors.primaryPressed },
  columns: { flexDirection: 'row', gap: SPACING.md },
  stackedCards: { gap: SPACING.lg },
  optionCard: { gap: 0, padding: 0, overflow: 'hidden' },
  optionColumn: { flex: 1 },
  optionBody: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
  optionFooter: { marginTop: 'auto', gap: SPACING.sm },

  signaturePad: {
    flex: 1,
    marginHorizontal: GUTTER,
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: PAPER_COLOR,
  },
  // Both lie over the canvas, because resizing it would clip the signature.
  signatureLine: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: '25%',
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  signatureError: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'none',
  },
}));
