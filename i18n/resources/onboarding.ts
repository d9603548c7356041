export const onboardingResources = {
  welcome: {
    tagline: 'Flat-rate pricing for heating and cooling shops',
    features: {
      rate: 'Find your hourly rate in five questions',
      quote: 'Show three options, sign and invoice',
      offline: 'Works with no signal',
    },
    start: 'Get started',
    restore: 'Restore a backup',
    signedIn: 'You are signed in. This account has no rates yet.',
  },
  wizard: {
    title: 'Rate Wizard',
    progress: 'Step {{number}} of {{total}}',
    steps: {
      pay: {
        question: 'What do your technicians cost you in a year?',
        label: 'Yearly technician pay plus burden',
        hint: 'Wages plus payroll taxes and benefits.',
      },
      overhead: {
        question: 'What does it cost to keep the shop open for a year?',
        label: 'Yearly shop overhead',
        hint: 'Rent, trucks, insurance, ads and your own pay.',
      },
      hours: {
        question: 'How many hours do customers pay for in a year?',
        label: 'Billable hours per year',
        hint: 'For all your technicians together.',
      },
      profit: {
        question: 'How much of each price do you want to keep?',
        label: 'Profit %',
        hint: 'What is left after every bill is paid.',
      },
      markup: {
        question: 'How much do you add to what you pay for a part?',
        label: 'Parts markup %',
        hint: 'At 100%, a $40 part sells for $80.',
      },
    },
    hoursOutOfRange: 'Enter {{min}} to {{max}} hours per technician.',
    yourRate: 'Your hourly rate',
    costPerHour: 'Cost per hour',
    costFormula: '({{pay}} pay + {{overhead}} overhead) ÷ {{hours}} hours',
    profitAdded: 'Profit added',
    profitFormula: '{{profit}} of the final rate',
    finalRate: 'Final rate',
    samplePrices: 'Prices at this rate',
    startingPoints: 'Starting prices are only starting points. You decide what to charge.',
    yourAnswers: 'Your answers',
    perTechnician: 'Shown per technician: your totals divided by {{technicianCount}}.',
    save: 'Save rate',
  },
  worksheet: {
    open: 'Help me figure it',
    apply: 'Use this',
    applyResult: 'Use {{result}} a year',
    intros: {
      pay: 'Count everyone who runs calls. Use an average if wages differ.',
      overhead: 'Enter what you pay in a normal month. Skip what you do not have.',
      hours: 'Think of one technician on an average day, slow months included.',
    },
    fields: {
      technicianCount: 'Number of technicians',
      hourlyWageCents: 'Wage per hour',
      paidHoursPerWeek: 'Paid hours a week',
      burdenPct: 'Taxes and benefits on top',
      ownerPay: 'Your own pay (if not counted as a technician)',
      officePay: 'Office help',
      rent: 'Rent and utilities',
      vehicles: 'Trucks and fuel',
      insurance: 'Insurance and licenses',
      advertising: 'Advertising',
      otherBills: 'Phones, tools and other bills',
      callsPerDay: 'Calls a day, each',
      hoursPerCall: 'Paid hours a call',
      workingDaysPerYear: 'Working days a year',
    },
  },
};

export type WorksheetFieldName = keyof typeof onboardingResources.worksheet.fields;
