import { findFreeDocumentNumber, getNextDocumentNumber } from '../../domain/documentNumbers';
import { compareVersions, getVersion } from '../../domain/records/versionOrder';
import {
  buildAcceptedQuote,
  buildInvoice,
  buildQuote,
  buildRecord,
  buildTask,
  TEST_TIMESTAMP,
} from '../../testHelpers/builders';

describe('document numbers', () => {
  it.each([
    [[], 'Q-0001'],
    [['Q-0002', 'Q-0007-B', 'Q-0003'], 'Q-0008'],
    [['Q-9999'], 'Q-10000'],
  ])('follows %j with %s', (existingNumbers, expectedNumber) => {
    expect(getNextDocumentNumber('quote', existingNumbers)).toBe(expectedNumber);
  });

  it('assigns suffixes from B to Z, then AA', () => {
    const assignedNumbers = new Set<string>();

    while (assignedNumbers.size < 28) {
      assignedNumbers.add(findFreeDocumentNumber('Q-0004', assignedNumbers));
    }

    const numbers = [...assignedNumbers];
    expect([...numbers.slice(0, 2), ...numbers.slice(-3)]).toEqual([
      'Q-0004',
      'Q-0004-B',
      'Q-0004-Z',
      'Q-0004-AA',
      'Q-0004-AB',
    ]);
  });
});

describe('version order', () => {
  const later = { updatedAt: '2030-01-01T00:00:00.000Z' };

  it.each([
    [
      'a later edit above an earlier one',
      buildRecord('task', buildTask(), later),
      buildRecord('task', buildTask()),
    ],
    [
      'a verbal yes above a later draft',
      buildRecord('quote', buildAcceptedQuote()),
      buildRecord('quote', buildQuote(), later),
    ],
    [
      'a signature above a later verbal yes',
      buildRecord('quote', buildAcceptedQuote({ acceptMethod: 'signature' })),
      buildRecord('quote', buildAcceptedQuote(), later),
    ],
    [
      'a void invoice above a later edit',
      buildRecord('invoice', buildInvoice({ voidedAt: TEST_TIMESTAMP })),
      buildRecord('invoice', buildInvoice(), later),
    ],
  ])('puts %s', (_description, higherRecord, lowerRecord) => {
    expect(compareVersions(getVersion(higherRecord), getVersion(lowerRecord))).toBeGreaterThan(0);
  });
});
