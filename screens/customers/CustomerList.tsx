import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { IconAction } from '../../components/buttons/IconAction';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stacks';
import { ListRow } from '../../components/lists/ListRow';
import { RecordList } from '../../components/lists/RecordList';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { StateMessage } from '../../components/StateMessage';
import type { Customer } from '../../domain/entities/customer';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectFilteredCustomers } from '../../store/selectors/customerSelectors';
import { CustomerSheet } from './CustomerSheet';
import { MemberBadge } from './MemberBadge';

interface CustomerListProps {
  title: string;
  /** Also called with a customer who has just been added. */
  onSelect: (customerId: string) => void;
}

/** A screen that lists customers, most recent first, with search, add and edit. */
export function CustomerList({ title, onSelect }: CustomerListProps): ReactElement {
  const openSheet = useOpenSheet();
  const [query, setQuery] = useState('');
  const customers = useFocusedSelector(state => selectFilteredCustomers(state, query));

  const renderCustomer = ({ item: customer }: { item: Customer }): ReactElement => (
    <Row gap="none">
      <Column fills>
        <ListRow
          title={customer.name}
          subtitle={customer.address || customer.phone}
          badges={customer.isMember && <MemberBadge />}
          onPress={() => onSelect(customer.id)}
          testID="customer-row"
        />
      </Column>
      <IconAction
        icon="pencil-outline"
        label={t('common.editItem', { name: customer.name })}
        onPress={() => openSheet(<CustomerSheet customer={customer} />)}
      />
    </Row>
  );
  return (
    <Screen
      scrolls={false}
      header={{ title }}
      toolbar={<SearchField label={t('customers.search')} query={query} onChange={setQuery} />}
      footer={
        <ActionButton
          icon="account-plus-outline"
          title={t('customers.add')}
          onPress={() => openSheet(<CustomerSheet initialName={query} onCreated={onSelect} />)}
          testID="add-customer"
        />
      }
    >
      <RecordList
        data={customers}
        renderItem={renderCustomer}
        scrollResetKey={query}
        emptyState={
          <StateMessage
            icon="account-multiple-outline"
            title={t(query ? 'customers.noMatches' : 'customers.empty')}
          />
        }
      />
    </Screen>
  );
}
