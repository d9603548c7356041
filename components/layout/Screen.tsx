import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useWindowSize } from '../../hooks/useWindowSize';
import { MAX_LANDSCAPE_WIDTH, MAX_PORTRAIT_WIDTH } from '../../styles/dimensions';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps {
  header?: ScreenHeaderProps;
  /** Pinned below the header. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself or must not scroll. It then gets no padding. */
  scrolls?: boolean;
  /** True for content that uses a wide window, such as panes. Forms stay narrow. */
  isWide?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, scrolling and maximum width. */
export function Screen({
  header,
  toolbar,
  footer,
  scrolls = true,
  isWide,
  children,
}: ScreenProps): ReactElement {
  const styles = useLayoutStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowSize();
  const isKeyboardVisible = useIsKeyboardVisible();
  const columnStyle = [
    styles.column,
    { maxWidth: isWide ? MAX_LANDSCAPE_WIDTH : MAX_PORTRAIT_WIDTH },
  ];
  // The tab bar or the keyboard already covers the home indicator.
  const paddingBottom = header?.tabIcon || isKeyboardVisible ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={columnStyle}>
        {header && !(isShort && isKeyboardVisible) && <ScreenHeader {...header} />}
        {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      {scrolls ? (
        <FormScrollView contentContainerStyle={[columnStyle, styles.scrollContent]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[columnStyle, styles.fill]}>{children}</View>
      )}
      <View style={[!!footer && styles.footerBar, { paddingBottom }]}>
        {!!footer && <View style={[columnStyle, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
