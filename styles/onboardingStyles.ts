import { RADIUS, SPACING } from './dimensions';
import { createThemedStyles } from './theme';

export const useOnboardingStyles = createThemedStyles(colors => ({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.sm },
  appIcon: { width: 80, height: 80, borderRadius: RADIUS.sheet },
  progressDot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.divider,
  },
  reachedProgressDot: { backgroundColor: colors.primary },
  currentProgressDot: { width: 28 },
}));
