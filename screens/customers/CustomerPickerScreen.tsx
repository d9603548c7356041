import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { createQuote } from '../../store/thunks/quoteThunks';
import { CustomerList } from './CustomerList';

export function CustomerPickerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const quoteId = useNewId();
  const quoteCreation = useAction(async (customerId: string) => {
    await dispatch(createQuote(quoteId, customerId));
    navigation.replace('Quote', { quoteId });
  });
  return <CustomerList title={t('customers.pickerTitle')} onSelect={quoteCreation.run} />;
}
