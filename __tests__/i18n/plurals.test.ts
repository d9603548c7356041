it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');

  const { t } = require('../../i18n');

  expect([0, 1, 2].map(count => t('invoices.owedCount', { count }))).toEqual([
    'Everyone has paid',
    '1 unpaid invoice',
    '2 unpaid invoices',
  ]);
});
