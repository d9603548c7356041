import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { CustomerList } from './CustomerList';

export function CustomersScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <CustomerList
      title={t('customers.title')}
      onSelect={customerId => navigation.navigate('CustomerDetail', { customerId })}
    />
  );
}
