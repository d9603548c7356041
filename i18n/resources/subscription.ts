export const subscriptionResources = {
  subscription: {
    title: 'Subscription',
    trialDaysLeft_zero: 'Your free trial ends today',
    trialDaysLeft_one: '1 day left in your free trial',
    trialDaysLeft_other: '{{count}} days left in your free trial',
    ended: 'Your trial or plan has ended',
    activePlan: 'Your plan: {{plan}}',
    readOnlyNotice: 'You can view and export. Pick a plan to make changes.',
    pitch: 'Every plan includes everything: pricing, quotes, signatures and invoices.',
    manageHint: 'Thank you. To change or cancel, open Subscriptions in your app store account.',
    plans: {
      yearly: { name: 'Yearly', period: 'Every 12 months' },
      quarterly: { name: 'Quarterly', period: 'Every 3 months' },
      monthly: { name: 'Monthly', period: 'Every month' },
    },
    loadingPlans: 'Getting prices',
    subscribe: 'Subscribe',
    storeUnavailable: 'The store is unavailable',
    storeUnavailableHint: 'Plans cannot be loaded right now. Check your signal and try again.',
    failed: 'The store could not finish that. Check your signal and try again.',
    pending: 'Your purchase is waiting for approval. Your plan starts as soon as it goes through.',
    restore: 'Restore purchases',
    restored: 'Your plan is active.',
    nothingToRestore: 'No plan was found for this store account.',
    renewal:
      'Payment is charged to your app store account. A plan renews automatically unless you cancel there at least 24 hours before it ends.',
    exportData: 'Export my data',
    dataIsYours: 'Your work is yours. You can view, back up and export it with or without a plan.',
  },
  legal: {
    terms: {
      title: 'Terms of use',
      body: 'Ratewright is licensed to you for use in your business. Making changes needs a trial or a plan; viewing and exporting never do.\n\nStarting prices, hours and reports are estimates. You decide what to charge, and you are responsible for your taxes, licenses and the wording you give customers. Ratewright is not legal, tax or accounting advice.\n\nKeep backups of your work. The app is provided as is, to the extent the law allows. Billing, cancellation and refunds follow your app store’s terms.',
    },
    privacy: {
      title: 'Privacy',
      body: 'Without an account, your work stays on this device and we receive nothing. The app has no ads, analytics or tracking.\n\nWith an account, our server stores your email and a copy of your work, including customer details and signatures, only to sync it between your devices. Your network address is kept for about a day to limit sign-in abuse. Delete account erases your account and that copy.\n\nYour photo library is used only for the logo you choose. Purchases are handled by your app store; we never see your card.',
    },
  },
};
