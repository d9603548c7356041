import { type ReactElement, useCallback } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Screen } from '../../components/layout/Screen';
import { ProgressStatus } from '../../components/ProgressBar';
import { LoadingRows, StateMessage } from '../../components/StateMessage';
import { showToast } from '../../components/toasts/showToast';
import type { CsvTable } from '../../domain/priceBook/csvTable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { describeError } from '../../i18n/errorMessages';
import { previewImport } from '../../services/priceBookFiles';
import { selectShopRates } from '../../store/selectors/shopSelectors';
import { importTasks } from '../../store/thunks/taskThunks';
import type { CsvLayout } from './CsvColumnsStep';
import { CsvPreviewList } from './CsvPreviewList';

interface CsvPreviewStepProps {
  table: CsvTable;
  layout: CsvLayout;
  onChangeColumns: () => void;
}

export function CsvPreviewStep({
  table,
  layout,
  onChangeColumns,
}: CsvPreviewStepProps): ReactElement {
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const rates = useAppSelector(selectShopRates);
  const preview = useAsyncResult(
    useCallback(() => {
      const dataRows = layout.hasHeaderRow ? table.dataRows : [table.headerRow, ...table.dataRows];
      return previewImport(services, { ...table, dataRows }, layout.mapping, rates);
    }, [services, table, layout, rates]),
  );
  const changes = preview.status === 'loaded' ? preview.value.changes : [];

  const taskImport = useProgressAction(async onProgress => {
    await dispatch(importTasks(changes, onProgress));
    showToast(t('csvImport.imported', { count: changes.length }));
    if (navigation.isFocused()) {
      navigation.replace('TaskMarginReport');
    }
  });

  const footer = preview.status === 'loaded' && (
    <>
      <ProgressStatus label={t('csvImport.importing')} action={taskImport} />
      <ActionButton
        title={t('csvImport.confirm', { count: changes.length })}
        isDisabled={changes.length === 0}
        isBusy={taskImport.isRunning}
        onPress={taskImport.run}
      />
    </>
  );
  return (
    <Screen scrolls={false} header={{ title: t('csvImport.previewTitle') }} footer={footer}>
      {preview.status === 'loading' && <LoadingRows />}
      {preview.status === 'failed' && (
        <StateMessage
          icon="alert-circle-outline"
          title={describeError(preview.error)}
          onRetry={preview.retry}
        />
      )}
      {preview.status === 'loaded' && (
        <CsvPreviewList
          preview={preview.value}
          mapping={layout.mapping}
          onChangeColumns={onChangeColumns}
        />
      )}
    </Screen>
  );
}
