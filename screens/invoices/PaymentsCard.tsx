import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/buttons/IconAction';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout/Stacks';
import { ReceiptRow } from '../../components/Receipt';
import { DeleteSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { formatLocalDate } from '../../domain/dates';
import type { Payment } from '../../domain/entities/payment';
import { formatMoney } from '../../domain/money';
import { useAppDispatch } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { deletePayment } from '../../store/thunks/invoiceThunks';

export function PaymentsCard({ payments }: { payments: readonly Payment[] }): ReactElement {
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  return (
    <Card title={t('invoices.payments')}>
      {payments.map(({ id, amountCents, method, date, note }) => {
        const amount = formatMoney(amountCents);
        const confirmDelete = (): void =>
          openSheet(
            <DeleteSheet
              title={t('invoices.deletePaymentTitle', { amount })}
              message={t('invoices.deletePaymentMessage')}
              onConfirm={() => dispatch(deletePayment(id))}
            />,
          );
        return (
          <Row key={id} gap="none">
            <Column fills>
              <ReceiptRow label={t(`invoices.methods.${method}`)} amount={amount} />
              <AppText variant="secondary">
                {[formatLocalDate(date), note].filter(Boolean).join(' · ')}
              </AppText>
            </Column>
            <IconAction
              icon="trash-can-outline"
              color="error"
              label={t('invoices.deletePayment', { amount })}
              onPress={confirmDelete}
            />
          </Row>
        );
      })}
    </Card>
  );
}
