import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { t } from '../../i18n';
import { useOverlayStyles } from '../../styles/overlayStyles';
import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Column } from '../layout/Stacks';
import { hideToast, showErrorToast, type ToastOptions } from './showToast';

/** Clears the tab bar and the main button above it. */
const BOTTOM_OFFSET = 160;

function ToastContent({
  type,
  text1,
  props: { onUndo },
}: ToastConfigParams<ToastOptions>): ReactElement {
  const styles = useOverlayStyles();
  const isError = type === 'error';

  function undoAction(): void {
    hideToast();
    onUndo?.().catch(showErrorToast);
  }

  return (
    <View style={[styles.toast, isError && styles.errorToast]}>
      <Icon name={isError ? 'alert-circle-outline' : 'check-circle-outline'} color="background" />
      <Column fills>
        <AppText variant="label" color="background">
          {text1}
        </AppText>
      </Column>
      {onUndo && (
        <Touchable onPress={undoAction} style={styles.toastAction}>
          <AppText variant="heading" color="background">
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still reach its Undo.
const renderToast: ToastConfig[string] = params => params.isVisible && <ToastContent {...params} />;
const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}
