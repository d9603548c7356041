import { execFileSync } from 'node:child_process';

it('rejects input past each limit within a 96 MB heap', () => {
  const output = execFileSync(
    process.execPath,
    ['--max-old-space-size=96', '--import=tsx', 'testHelpers/rejectOversizedInputs.ts'],
    { encoding: 'utf8' },
  );

  expect(JSON.parse(output)).toEqual({
    csvSize: 'fileTooLarge',
    csvRows: 'csvTooManyRows',
    backupSize: 'fileTooLarge',
    backupValue: 'backupDamaged',
    logo: 'logoTooLarge',
    name: 'invalidRecord',
    notes: 'invalidRecord',
    terms: 'invalidRecord',
    hours: 'invalidRecord',
    quantity: 'invalidRecord',
    amount: 'invalidRecord',
  });
});
