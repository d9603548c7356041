import { memoizeByObject } from './collections';
import type { Customer } from './entities/customer';
import { normalizeSearchText, searchItems } from './textSearch';

/** Four or more digits may be a phone number typed without its punctuation. */
const DIGITS_PATTERN = /^\d{4,}$/;

const getSearchText = memoizeByObject(({ name, address, email, phone }: Customer) =>
  normalizeSearchText(`${name} ${address} ${email} ${phone}`),
);

export function searchCustomers(
  customers: readonly Customer[],
  query: string,
): readonly Customer[] {
  if (!DIGITS_PATTERN.test(query)) {
    return searchItems(customers, query, getSearchText);
  }
  const phonePattern = new RegExp([...query].join('\\D*'));
  return customers.filter(
    customer => getSearchText(customer).includes(query) || phonePattern.test(customer.phone),
  );
}
