import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { AppText } from '../AppText';
import { ActionButton } from '../buttons/ActionButton';
import { BottomSheet } from './BottomSheet';
import { useCurrentSheet } from './sheetContext';

export function MessageSheet({ title, message }: { title: string; message: string }): ReactElement {
  const { closeSheet } = useCurrentSheet();
  return (
    <BottomSheet
      title={title}
      footer={<ActionButton title={t('common.gotIt')} onPress={closeSheet} />}
    >
      <AppText>{message}</AppText>
    </BottomSheet>
  );
}
