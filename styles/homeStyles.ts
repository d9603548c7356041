import { StyleSheet } from 'react-native';
import { MAX_PORTRAIT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from './dimensions';
import { createThemedStyles } from './theme';

export const useHomeStyles = createThemedStyles(colors => ({
  tabBar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_PORTRAIT_WIDTH / 4,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  tabIcon: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 3,
    borderRadius: RADIUS.capsule,
    overflow: 'hidden',
  },
  selectedTab: { backgroundColor: colors.primaryTint },
  headerButton: { paddingRight: SPACING.md },
}));
