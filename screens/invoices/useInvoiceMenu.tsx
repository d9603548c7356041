import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { MenuItem } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import type { Invoice } from '../../domain/entities/invoice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { reissueInvoice, voidInvoice } from '../../store/thunks/invoiceThunks';

export function useInvoiceMenu(invoice: Invoice): {
  menuItems: MenuItem[];
  confirmVoid: () => void;
} {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const newQuoteId = useNewId();
  const isVoid = invoice.voidedAt !== undefined;
  const reissueTitle = t(isVoid ? 'invoices.redo' : 'invoices.voidAndRedo');

  function confirmVoid(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t('invoices.voidTitle', { number: invoice.number })}
        message={t('invoices.voidMessage')}
        confirmTitle={t('invoices.void')}
        onConfirm={() => dispatch(voidInvoice(invoice.id))}
      />,
    );
  }

  async function openReplacement(): Promise<void> {
    await dispatch(reissueInvoice(invoice.id, newQuoteId));
    navigation.replace('Quote', { quoteId: newQuoteId });
  }

  function confirmReissue(): void {
    openSheet(
      <ConfirmSheet
        isDestructive={!isVoid}
        title={t('invoices.redoTitle', { number: invoice.number })}
        message={t('invoices.redoMessage')}
        confirmTitle={reissueTitle}
        onConfirm={openReplacement}
      />,
    );
  }

  const menuItems: MenuItem[] = [
    !isVoid && {
      icon: 'pencil-outline',
      title: t('invoices.edit'),
      subtitle: t('invoices.editHint'),
      onPress: () => navigation.navigate('InvoiceEdit', { invoiceId: invoice.id }),
    },
    {
      icon: 'account-outline',
      title: t('customers.view'),
      onPress: () => navigation.navigate('CustomerDetail', { customerId: invoice.customerId }),
    },
    {
      icon: 'file-document-outline',
      title: t('invoices.viewQuote'),
      onPress: () => navigation.replace('Quote', { quoteId: invoice.quoteId }),
    },
    {
      icon: 'redo-variant',
      title: reissueTitle,
      subtitle: t('invoices.redoHint'),
      onPress: confirmReissue,
    },
    !isVoid && {
      icon: 'cancel',
      title: t('invoices.void'),
      isDestructive: true,
      helpTopic: 'void',
      onPress: confirmVoid,
    },
  ];
  return { menuItems, confirmVoid };
}
