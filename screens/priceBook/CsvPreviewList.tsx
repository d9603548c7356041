import { type ReactElement, useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { MenuRow } from '../../components/buttons/MenuRow';
import { ListRow } from '../../components/lists/ListRow';
import { RecordList } from '../../components/lists/RecordList';
import { StatisticsStrip } from '../../components/StatisticsStrip';
import { formatCompactMoney, formatNumber } from '../../domain/money';
import { type ColumnMapping, CSV_FIELDS } from '../../domain/priceBook/csvColumns';
import type { RowError } from '../../domain/priceBook/csvRows';
import { calculateTaskPriceCents } from '../../domain/pricing';
import { useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import type { ImportChange, ImportPreview } from '../../services/priceBookFiles';
import { selectShopRates } from '../../store/selectors/shopSelectors';

type PreviewItem = { id: string } & ({ rowError: RowError } | { change: ImportChange });

function SkippedRow({
  rowError: { rowNumber, code, field, value, limit = '' },
}: {
  rowError: RowError;
}): ReactElement {
  const params = {
    value,
    limit,
    column: t(`priceBook.fields.${field}`),
    expected: t(`csvImport.expectedValues.${field}`),
  };
  return (
    <ListRow
      title={t('csvImport.row', { rowNumber })}
      subtitle={t(`csvImport.rowErrors.${code}`, params)}
      badges={<Badge text={t('csvImport.skipped')} icon="close" tone="declined" />}
    />
  );
}

function ChangedRow({ change: { kind, task } }: { change: ImportChange }): ReactElement {
  const rates = useAppSelector(selectShopRates);
  const isNew = kind === 'new';
  return (
    <ListRow
      title={task.name}
      subtitle={task.category}
      amount={formatCompactMoney(calculateTaskPriceCents(task, rates))}
      badges={
        <Badge
          text={t(`csvImport.${kind}`)}
          icon={isNew ? 'plus' : 'pencil-outline'}
          tone={isNew ? 'paid' : 'presented'}
        />
      }
    />
  );
}

function renderItem({ item }: { item: PreviewItem }): ReactElement {
  return 'rowError' in item ? (
    <SkippedRow rowError={item.rowError} />
  ) : (
    <ChangedRow change={item.change} />
  );
}

interface CsvPreviewListProps {
  preview: ImportPreview;
  mapping: ColumnMapping;
  onChangeColumns: () => void;
}

/** Skipped rows come first, because they need the user's attention. */
export function CsvPreviewList({
  preview,
  mapping,
  onChangeColumns,
}: CsvPreviewListProps): ReactElement {
  const { changes, rowErrors, unchangedCount } = preview;
  const items = useMemo(
    (): PreviewItem[] => [
      ...rowErrors.map(rowError => ({ id: String(rowError.rowNumber), rowError })),
      ...changes.map(change => ({ id: change.task.id, change })),
    ],
    [changes, rowErrors],
  );
  const newCount = changes.filter(change => change.kind === 'new').length;
  const mappedFields = CSV_FIELDS.filter(field => mapping[field] !== undefined).map(field =>
    t(`priceBook.fields.${field}`),
  );
  const header = (
    <>
      <StatisticsStrip
        statistics={[
          {
            icon: 'plus',
            label: t('csvImport.new'),
            value: formatNumber(newCount),
            testID: 'import-new-count',
          },
          {
            icon: 'pencil-outline',
            label: t('csvImport.updated'),
            value: formatNumber(changes.length - newCount),
            testID: 'import-updated-count',
          },
          { icon: 'close', label: t('csvImport.skipped'), value: formatNumber(rowErrors.length) },
        ]}
      />
      {unchangedCount > 0 && (
        <AppText variant="secondary">{t('csvImport.unchanged', { count: unchangedCount })}</AppText>
      )}
      <MenuRow
        title={t('csvImport.changeColumns')}
        subtitle={t('csvImport.mappedFields', { fields: mappedFields.join(', ') })}
        onPress={onChangeColumns}
      />
    </>
  );
  return <RecordList data={items} renderItem={renderItem} header={header} />;
}
