import type { ReactElement } from 'react';
import { ActionButton, ButtonRow } from '../../components/buttons/ActionButton';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { showToast } from '../../components/toasts/showToast';
import { getLocalDate } from '../../domain/dates';
import type { PaymentMethod } from '../../domain/entities/payment';
import { formatMoney } from '../../domain/money';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { deletePayment, recordPayment } from '../../store/thunks/invoiceThunks';
import { getOtherPaymentNotes, PaymentSheet } from './PaymentSheet';

export interface PayableInvoice {
  invoiceId: string;
  balanceCents: number;
}

/** Records the whole balance in one tap, or opens the form for any other payment. */
export function TakePaymentCard({ invoiceId, balanceCents }: PayableInvoice): ReactElement {
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const { clock, generateId } = useServices().adapters;

  // A repeated tap cannot pay twice: the balance is then $0, and the payment is rejected.
  const fullPayment = useAction(async (method: PaymentMethod, note: string = '') => {
    const id = generateId();
    await dispatch(
      recordPayment({
        id,
        invoiceId,
        amountCents: balanceCents,
        method,
        note,
        date: getLocalDate(clock.getNow()),
      }),
    );
    showToast(t('invoices.paymentRecorded', { amount: formatMoney(balanceCents) }), {
      onUndo: () => dispatch(deletePayment(id)),
    });
  });

  function askOtherMethod(): void {
    const items = [...getOtherPaymentNotes(), ''].map(note => ({
      title: note || t('invoices.somethingElse'),
      onPress: () => fullPayment.run('other', note),
    }));
    openSheet(<MenuSheet title={t('invoices.howPaid')} items={items} />);
  }

  return (
    <Card title={t('invoices.paidInFull')}>
      <ButtonRow>
        <ActionButton
          variant="outline"
          title={t('invoices.methods.cash')}
          onPress={() => fullPayment.run('cash')}
          testID="paid-cash"
        />
        <ActionButton
          variant="outline"
          title={t('invoices.methods.check')}
          onPress={() => fullPayment.run('check')}
        />
        <ActionButton
          variant="outline"
          title={t('invoices.methods.other')}
          onPress={askOtherMethod}
        />
      </ButtonRow>
      <MenuRow
        title={t('invoices.recordPayment')}
        subtitle={t('invoices.recordPaymentHint')}
        onPress={() =>
          openSheet(<PaymentSheet invoiceId={invoiceId} balanceCents={balanceCents} />)
        }
        testID="record-payment"
      />
    </Card>
  );
}
