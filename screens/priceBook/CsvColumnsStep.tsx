import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import { ToggleRow } from '../../components/forms/ToggleRow';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import {
  assignColumn,
  type ColumnMapping,
  CSV_FIELDS,
  type CsvField,
  isMappingUsable,
} from '../../domain/priceBook/csvColumns';
import type { CsvTable } from '../../domain/priceBook/csvTable';
import { findHeaderError } from '../../domain/priceBookCsv';
import { t } from '../../i18n';
import { describeError } from '../../i18n/errorMessages';

const MAX_LISTED_COLUMNS = 100;
const MAX_SAMPLE_LENGTH = 60;

export interface CsvLayout {
  mapping: ColumnMapping;
  /** False when the table's first row is already a repair. */
  hasHeaderRow: boolean;
}

interface CsvColumnsStepProps {
  table: CsvTable;
  initialLayout: CsvLayout;
  onDone: (layout: CsvLayout) => void;
}

export function CsvColumnsStep({
  table,
  initialLayout,
  onDone,
}: CsvColumnsStepProps): ReactElement {
  const openSheet = useOpenSheet();
  const [mapping, setMapping] = useState(initialLayout.mapping);
  const [hasHeaderRow, setHasHeaderRow] = useState(initialLayout.hasHeaderRow);
  const headerCells = table.headerRow.cells;
  const headerError = findHeaderError(headerCells, initialLayout.mapping);

  function describeColumn(columnIndex: number | undefined): string {
    if (columnIndex === undefined) {
      return t('csvImport.noColumn');
    }
    return t('csvImport.column', {
      number: columnIndex + 1,
      header: headerCells[columnIndex].slice(0, MAX_SAMPLE_LENGTH),
    });
  }

  function chooseColumn(field: CsvField): void {
    const items = [...headerCells.slice(0, MAX_LISTED_COLUMNS).keys(), undefined].map(
      columnIndex => ({
        title: describeColumn(columnIndex),
        subtitle: table.dataRows[0]?.cells[columnIndex ?? -1]?.slice(0, MAX_SAMPLE_LENGTH),
        onPress: () => setMapping(current => assignColumn(current, field, columnIndex)),
      }),
    );
    openSheet(<MenuSheet title={t(`priceBook.fields.${field}`)} items={items} />);
  }

  return (
    <Screen
      header={{ title: t('csvImport.columnsTitle') }}
      footer={
        <ActionButton
          title={t('common.next')}
          isDisabled={!isMappingUsable(mapping)}
          onPress={() => onDone({ mapping, hasHeaderRow })}
        />
      }
    >
      <Notice message={headerError ? describeError(headerError) : t('csvImport.columnsHint')} />
      <Card>
        {CSV_FIELDS.map(field => (
          <MenuRow
            key={field}
            title={t(`priceBook.fields.${field}`)}
            subtitle={describeColumn(mapping[field])}
            onPress={() => chooseColumn(field)}
          />
        ))}
        <ToggleRow
          title={t('csvImport.hasHeaderRow', { rowNumber: table.headerRow.rowNumber })}
          isOn={hasHeaderRow}
          onChange={setHasHeaderRow}
        />
      </Card>
    </Screen>
  );
}
