import type { ReactElement, ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { AppText } from '../AppText';
import { ActionButton, ButtonRow } from '../buttons/ActionButton';
import { BottomSheet } from './BottomSheet';
import { useCurrentSheet } from './sheetContext';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  /** Runs after the sheet closes. A rejection is shown as a toast. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmTitle,
  cancelTitle = t('common.cancel'),
  isDestructive,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const confirmation = useAction(async () => {
    closeSheet();
    await onConfirm();
  });
  const footer = (
    <ButtonRow>
      <ActionButton variant="outline" title={cancelTitle} onPress={closeSheet} />
      <ActionButton
        variant={isDestructive ? 'danger' : 'filled'}
        title={confirmTitle}
        onPress={confirmation.run}
        testID="confirm"
      />
    </ButtonRow>
  );
  return (
    <BottomSheet title={title} footer={footer}>
      <AppText>{message}</AppText>
      {children}
    </BottomSheet>
  );
}

export function DiscardChangesSheet({ onDiscard }: { onDiscard: () => void }): ReactElement {
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmTitle={t('common.discard.confirm')}
      cancelTitle={t('common.discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}

export function DeleteSheet(
  props: Pick<ConfirmSheetProps, 'title' | 'message' | 'onConfirm'>,
): ReactElement {
  return <ConfirmSheet isDestructive confirmTitle={t('common.delete')} {...props} />;
}
