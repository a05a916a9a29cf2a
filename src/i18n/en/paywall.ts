export const paywall = {
  title: 'Rootkin Premium',
  headline: 'Room for every cutting',
  benefits: {
    unlimited: 'Unlimited cuttings',
    statistics: 'See which method suits each species',
    widget: 'Next water change on your home screen',
    exporting: 'Back up or export your records and photos',
  },
  planChoice: 'Plan',
  plans: {
    yearly: { name: 'Yearly', billing: 'Billed once a year', price: '{{price}} / year' },
    monthly: { name: 'Monthly', billing: 'Billed every month', price: '{{price}} / month' },
  },
  loadingPlans: 'Loading prices',
  subscribe: 'Subscribe',
  purchasing: 'Waiting for the store',
  renewal: 'Renews automatically until you cancel. Up to {{limit}} cuttings stay free.',
  restore: 'Restore',
  restoring: 'Restoring',
  terms: 'Terms',
  privacy: 'Privacy',
  storeUnavailable: 'Store unavailable, try again',
  failed: 'That didn’t go through. Try again, or tap Restore if you’ve already paid.',
  success: {
    purchase: 'Welcome to Rootkin Premium',
    restore: 'Your subscription is restored',
  },
  pending:
    'Your purchase is waiting for approval. Premium unlocks as soon as the store confirms it.',
  nothingToRestore: 'No subscription to restore. Is this the store account you subscribed with?',
  subscriber: {
    headline: 'You have Premium',
    manage: 'Manage subscription',
    manageHint: 'See your renewal date or cancel in the store. Your cuttings stay yours if you do.',
  },
} as const;
