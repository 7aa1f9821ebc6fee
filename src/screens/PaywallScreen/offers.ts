import type { PlanId, Product } from '../../types/billing';

const MONTHS_A_YEAR = 12;

/** A plan in the words that the Paywall shows it in. */
export interface Offer {
  planId: PlanId;
  name: string;
  billed: string;
  perk: string | null;
  action: string;
  terms: string;
}

function describeSaving(yearly: Product, monthly: Product | undefined): string | null {
  if (!monthly) return null;
  const percent = Math.floor(100 * (1 - yearly.amount / (MONTHS_A_YEAR * monthly.amount)));
  return percent > 0 ? `Save ${percent}%` : null;
}

export function describeOffers(products: Product[], storeName: string): Offer[] {
  const find = (planId: PlanId): Product | undefined =>
    products.find((one) => one.planId === planId);
  const [trial, monthly, yearly] = [find('trial'), find('monthly'), find('yearly')];
  const renewal = `It renews automatically until you cancel in ${storeName}, at least 24 hours before`;

  function paid({ planId, price }: Product, name: string, period: string): Offer {
    const billed = `${price} a ${period}`;
    const terms = `You pay ${billed}, starting today. ${renewal} the ${period} ends.`;
    return { planId, name, billed, terms, perk: null, action: `Subscribe for ${billed}` };
  }

  const offers: Offer[] = [];
  if (trial) {
    offers.push({
      ...paid(trial, 'Monthly', 'month'),
      perk: 'First month free',
      action: 'Start your free month',
      terms: `One month free, then ${trial.price} a month. ${renewal} a month ends.`,
    });
  } else if (monthly) {
    offers.push(paid(monthly, 'Monthly', 'month'));
  }
  if (yearly)
    offers.push({ ...paid(yearly, 'Yearly', 'year'), perk: describeSaving(yearly, monthly) });
  return offers;
}
