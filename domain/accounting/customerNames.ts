// QuickBooks identifies a customer by name alone, so exported names must be unique and stable.
import { sortByKey } from '../collections';
import type { Customer } from '../entities/customer';

const MAX_EXPORT_NAME_LENGTH = 100;
const SHORT_ID_LENGTH = 6;

export type NamedCustomer = Pick<Customer, 'id' | 'name' | 'createdAt' | 'hasDuplicateName'>;

/** Removes the characters that QuickBooks forbids: colon, double quote, tab and line break. */
function formatExportName(name: string, suffix: string = ''): string {
  const allowedName = name
    .replace(/"/g, "'")
    .replace(/[:\s]+/g, ' ')
    .trim();
  return (allowedName.slice(0, MAX_EXPORT_NAME_LENGTH - suffix.length).trim() + suffix).trim();
}

export function isExportNameTaken(name: string, otherCustomers: readonly NamedCustomer[]): boolean {
  const nameKey = formatExportName(name).toLowerCase();
  return otherCustomers.some(
    customer =>
      !customer.hasDuplicateName && formatExportName(customer.name).toLowerCase() === nameKey,
  );
}

/**
 * Returns each customer's export name by id. The customer who had a name first keeps it, and the
 * others get part of their id appended. `hasDuplicateName` keeps that suffix after the first
 * customer is renamed; `createdAt` decides between customers added on different devices.
 */
export function assignExportNames(customers: readonly NamedCustomer[]): Map<string, string> {
  const namesById = new Map<string, string>();
  const takenNameKeys = new Set(['']);
  const oldestFirst = sortByKey(customers, customer => customer.createdAt + customer.id);
  for (const { id, name, hasDuplicateName } of oldestFirst) {
    const shortSuffix = ` (${id.slice(-SHORT_ID_LENGTH)})`;
    const suffixes = hasDuplicateName ? [shortSuffix] : ['', shortSuffix];
    const freeSuffix = suffixes.find(
      suffix => !takenNameKeys.has(formatExportName(name, suffix).toLowerCase()),
    );
    const exportName = formatExportName(name, freeSuffix ?? ` (${id})`);
    takenNameKeys.add(exportName.toLowerCase());
    namesById.set(id, exportName);
  }
  return namesById;
}
