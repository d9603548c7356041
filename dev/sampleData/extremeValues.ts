import type { DocumentLine } from '../../domain/entities/documentParts';
import type { EntityRecord } from '../../domain/records/entityRecord';

const LONG_NAME = 'Bartholomew Montgomery-Fitzgerald Property Management Partners of Springfield';
const LONG_ADDRESS =
  '12345 North Commonwealth Industrial Parkway, Building 17, Suite 2400, Springfield';
const LONG_DESCRIPTION =
  'Replace the rooftop package unit, curb adapter, economizer and controls, crane included';
const LARGE_AMOUNT_CENTS = 9_999_999;

function buildExtremeLines([line]: DocumentLine[]): DocumentLine[] {
  return [{ ...line, description: LONG_DESCRIPTION, unitPriceCents: LARGE_AMOUNT_CENTS }];
}

/** Gives a record long text and $99,999.99 amounts, for checking layouts. */
export function applyExtremeValues(record: EntityRecord): EntityRecord {
  const contact = { name: LONG_NAME, address: LONG_ADDRESS };
  switch (record.entityType) {
    case 'customer':
      return { ...record, data: { ...record.data, ...contact } };
    case 'businessProfile':
      return { ...record, data: { ...record.data, ...contact } };
    case 'task':
      return {
        ...record,
        data: {
          ...record.data,
          partsCostCents: LARGE_AMOUNT_CENTS,
          overridePriceCents: LARGE_AMOUNT_CENTS,
        },
      };
    case 'invoice': {
      const { lines, customerSnapshot } = record.data;
      return {
        ...record,
        data: {
          ...record.data,
          lines: buildExtremeLines(lines),
          customerSnapshot: { ...customerSnapshot, ...contact },
        },
      };
    }
    case 'quote': {
      const tier = {
        ...record.data.tiers.good,
        lines: buildExtremeLines(record.data.tiers.good.lines),
      };
      return {
        ...record,
        data: { ...record.data, tiers: { good: tier, better: tier, best: tier } },
      };
    }
    default:
      return record;
  }
}
