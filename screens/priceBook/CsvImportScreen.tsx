import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Screen } from '../../components/layout/Screen';
import { ProgressStatus } from '../../components/ProgressBar';
import { StateMessage } from '../../components/StateMessage';
import { mapColumns } from '../../domain/priceBook/csvColumns';
import type { CsvTable } from '../../domain/priceBook/csvTable';
import { findHeaderError } from '../../domain/priceBookCsv';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { pickCsvTable } from '../../services/priceBookFiles';
import { CsvColumnsStep, type CsvLayout } from './CsvColumnsStep';
import { CsvPreviewStep } from './CsvPreviewStep';

interface ImportState {
  step: 'columns' | 'preview';
  table: CsvTable;
  layout: CsvLayout;
}

/** Pick a file, choose its columns where they are not recognized, then preview and confirm. */
export function CsvImportScreen(): ReactElement {
  const services = useServices();
  const [state, setState] = useState<ImportState>();
  const filePick = useProgressAction(async () => {
    const table = await pickCsvTable(services);
    if (table) {
      const mapping = mapColumns(table.headerRow.cells);
      const step = findHeaderError(table.headerRow.cells, mapping) ? 'columns' : 'preview';
      setState({ step, table, layout: { mapping, hasHeaderRow: true } });
    }
  });

  if (state?.step === 'columns') {
    return (
      <CsvColumnsStep
        table={state.table}
        initialLayout={state.layout}
        onDone={layout => setState({ ...state, step: 'preview', layout })}
      />
    );
  }
  if (state?.step === 'preview') {
    return (
      <CsvPreviewStep
        table={state.table}
        layout={state.layout}
        onChangeColumns={() => setState({ ...state, step: 'columns' })}
      />
    );
  }
  return (
    <Screen
      header={{ title: t('csvImport.title') }}
      footer={
        <ActionButton
          icon="folder-open-outline"
          title={t('csvImport.chooseFile')}
          onPress={filePick.run}
        />
      }
    >
      <ProgressStatus label={t('files.reading')} action={filePick} />
      <StateMessage
        icon="file-import-outline"
        title={t('csvImport.introTitle')}
        message={t('csvImport.intro')}
      />
    </Screen>
  );
}
