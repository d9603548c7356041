import { isExportNameTaken } from '../../domain/accounting/customerNames';
import type { Customer, CustomerContact } from '../../domain/entities/customer';
import type { AppThunk, RootState } from '../createStore';
import { runUserEdit } from './userEdit';

export type CustomerFields = CustomerContact & Pick<Customer, 'isMember'>;

function flagDuplicateName(state: RootState, customer: Customer): Customer {
  const otherCustomers = state.summaries.customer.filter(({ id }) => id !== customer.id);
  return {
    ...customer,
    hasDuplicateName: isExportNameTaken(customer.name, otherCustomers) || undefined,
  };
}

export function createCustomer(id: string, fields: CustomerFields): AppThunk {
  return runUserEdit(({ transaction, state, now }) =>
    transaction.saveEntity(
      'customer',
      flagDuplicateName(state, { ...fields, id, createdAt: now.toISOString() }),
    ),
  );
}

export function updateCustomer(id: string, changes: Partial<CustomerFields>): AppThunk {
  return runUserEdit(async ({ transaction, state }) => {
    const customer = await transaction.getEntity('customer', id);
    const updatedCustomer = { ...customer, ...changes };
    const isRenamed = updatedCustomer.name !== customer.name;
    await transaction.saveEntity(
      'customer',
      isRenamed ? flagDuplicateName(state, updatedCustomer) : updatedCustomer,
    );
  });
}
