import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { t } from '../../i18n';
import { SPACING } from '../../styles/dimensions';
import { useOverlayStyles } from '../../styles/overlayStyles';
import { AppText } from '../AppText';
import { IconAction } from '../buttons/IconAction';
import { FormScrollView } from '../layout/FormScrollView';
import { Column } from '../layout/Stacks';
import { useCurrentSheet } from './sheetContext';

const ANIMATION_DURATION_MS = 180;

interface BottomSheetProps {
  title: string;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Replaces the default response to Back, the backdrop and the close button, which is to close. */
  onDismiss?: () => void;
}

/** The only component that imports react-native-modal. */
export function BottomSheet({
  title,
  children,
  footer,
  onDismiss,
}: BottomSheetProps): ReactElement {
  const styles = useOverlayStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const navigation = useNavigation();
  const { isVisible, closeSheet } = useCurrentSheet();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const dismissSheet = onDismiss ?? closeSheet;
  return (
    <Modal
      isVisible
      coverScreen={false}
      useNativeDriver
      animationInTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropOpacity={0.5}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      // Screen readers use the close button.
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={dismissSheet} style={styles.backdrop} />
      }
      // A mounted Modal consumes Android's Back, even while another screen covers it.
      onBackButtonPress={isVisible ? dismissSheet : () => navigation.goBack()}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardAvoider}>
        <View
          role="dialog"
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            { marginTop: insets.top + SPACING.sm, paddingBottom: bottomInset + SPACING.md },
          ]}
        >
          <FormScrollView contentContainerStyle={styles.sheetContent}>
            <View style={styles.sheetHeader}>
              <Column fills>
                <AppText variant="heading" color="primary" role="heading">
                  {title}
                </AppText>
              </Column>
              <IconAction
                icon="close"
                label={t('common.close')}
                onPress={dismissSheet}
                testID="close-sheet"
              />
            </View>
            {children}
          </FormScrollView>
          {!!footer && <View style={styles.sheetFooter}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
