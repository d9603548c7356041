/** What each "?" opens: two or three sentences with a dollar example. */
export const helpResources = {
  burden: {
    title: 'Pay plus burden',
    body: 'Burden is what a technician costs you on top of wages: payroll taxes, workers’ comp and benefits. With $48,000 in wages and 25% burden, that technician costs you $60,000 a year.',
  },
  overhead: {
    title: 'Overhead',
    body: 'Overhead is every bill you pay whether the phone rings or not: rent, trucks, insurance, ads, office help and your own pay. Bills of $5,000 a month are $60,000 a year. Leave out parts and technician pay.',
  },
  billableHours: {
    title: 'Billable hours',
    body: 'These are the hours customers pay for, not driving, supply runs or slow days. If your costs are $100,000 a year and you bill 1,600 hours, each hour has to bring in $62.50 before any profit.',
  },
  profit: {
    title: 'Profit',
    body: 'Profit is a share of the price: at 20%, you keep $20 of every $100 you charge. Markup is different, because it is added to cost. An hour that costs you $80 has to sell for $100 to make 20% profit.',
  },
  markup: {
    title: 'Markup',
    body: 'Markup is added to what you pay for a part: a $40 part with 50% markup sells for $60. Profit is different, because it is a share of the price. That $20 is 33% of the $60.',
  },
  computedPrice: {
    title: 'Computed price',
    body: 'Hours times your hourly rate, plus the part with your markup, rounded up to the next dollar. 1.5 hours at $78.13 plus a $40 part at 50% markup is $178.',
  },
  override: {
    title: 'Your own price',
    body: 'Type a price here to use it instead of the computed one. Set $149.95 and it stays $149.95 even when your hourly rate changes. Leave it empty to let the price follow your rate.',
  },
  diagnosticFee: {
    title: 'Diagnostic fee',
    body: 'This is your charge for coming out and finding the problem. With an $89 fee, a $178 repair comes to $267. Members pay the full fee.',
  },
  memberPrice: {
    title: 'Member price',
    body: 'Members are customers on your maintenance plan, and they get a discount on repairs. At 10% off, a $200 repair costs a member $180.',
  },
  memberMargin: {
    title: 'Member discount',
    body: 'The discount comes straight out of your profit. A $100 hour that costs you $80 sells for $85 at 15% off. That leaves $5, or 5.9% of the price.',
  },
  tax: {
    title: 'Sales tax',
    body: 'Tax is added as one line on the quote and invoice: 8.25% on $298 is $24.59. Ratewright does not look up rates or file tax for you.',
  },
  partsOnlyTax: {
    title: 'Tax on parts only',
    body: 'Some states tax parts but not labor. With $200 of parts and $100 of labor, 7% tax is $14 instead of $21. A line with no parts price is not taxed.',
  },
  savedOptions: {
    title: 'Saved options',
    body: 'One tap fills Good, Better and Best for a common call. Prices always come from today’s price book, so if a repair goes from $178 to $190, your saved options do too.',
  },
  void: {
    title: 'Void',
    body: 'Voiding cancels an invoice for good but keeps it on file. A void $500 invoice no longer counts as money owed, and it is left out of reports and exports.',
  },
  backup: {
    title: 'Backup',
    body: 'A backup is one file with all your prices, customers, quotes, signatures and invoices. Keep it somewhere other than this device. If the phone is lost, you still know who owes you that $1,200.',
  },
  sync: {
    title: 'Sync',
    body: 'Sync keeps a safe copy of your work and shares it between your devices. Record a $200 payment on your phone, and it shows on the tablet once both have signal.',
  },
  accounting: {
    title: 'Accounting files',
    body: 'Send these to your bookkeeper, or import them yourself: customers first, then invoices. An imported $500 invoice shows as unpaid, so the payments file lists what you collected.',
  },
  cost: {
    title: 'Your cost',
    body: 'Labor hours times your cost per hour, plus what you pay for the parts. At $62.50 an hour, 1.5 hours and $40 in parts cost you $133.75.',
  },
  jobProfit: {
    title: 'Profit on a repair',
    body: 'This is the price minus your cost. Charge $178 for a repair that costs you $133.75 and you keep $44.25. Charge $120 and you lose $13.75.',
  },
  margin: {
    title: 'Margin',
    body: 'Margin is profit as a share of the price. Keeping $50 of a $200 repair is a 25% margin.',
  },
  netPrice: {
    title: 'Price after discounts',
    body: 'This is what the customer pays for these repairs, before tax. A $200 repair at 10% off for a member, less a $20 discount, brings in $160.',
  },
  breakEven: {
    title: 'Break-even price',
    body: 'This is the lowest price that still covers your cost, before tax. If it is $133.75, you make nothing at that price and lose money below it.',
  },
  priceCheck: {
    title: 'Price check',
    body: 'Prices you typed or imported do not move when your costs go up. This lists the ones that fall short: a $120 price on a repair that costs you $133.75 loses $13.75 every time.',
  },
  invoiced: {
    title: 'Invoiced',
    body: 'The total of the invoices dated this month, tax included. Invoices of $300 and $500 make $800. Void invoices are left out.',
  },
  collected: {
    title: 'Collected',
    body: 'The payments dated this month. A $500 invoice from March that is paid in April counts as collected in April.',
  },
  averageInvoice: {
    title: 'Average invoice',
    body: 'The month’s invoiced total divided by the number of invoices. $4,000 over 10 invoices is $400.',
  },
  quotesAccepted: {
    title: 'Quotes accepted',
    body: 'The share of this month’s quotes that got a yes, not counting drafts. At $400 a job, going from 6 to 7 yeses out of 10 brings in $400 more.',
  },
  tierWins: {
    title: 'Which option wins',
    body: 'How often customers picked each option when they had a choice. If Better is $150 more than Good, every customer who moves up adds $150.',
  },
  hoursSold: {
    title: 'Hours sold',
    body: 'The price book hours on the repairs you invoiced, not the time you really spent. A $178 repair listed at 1.5 hours counts as 1.5.',
  },
  yearlyPace: {
    title: 'Yearly pace',
    body: 'The hours you would sell in a year if it all went like this. With $100,000 of costs and a 20% goal, 1,600 hours needs $78.13 an hour, but 1,200 hours needs $104.17.',
  },
};

export type HelpTopic = keyof typeof helpResources;
