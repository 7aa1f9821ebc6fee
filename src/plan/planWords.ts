import type { PlanState } from '../stores/plan';
import type { StoreName } from '../types/billing';
import type { Entitlement } from '../types/plan';
import { formatCount } from '../utils/format';

export const STORES: Record<StoreName, { name: string; manageUrl: string }> = {
  apple: { name: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
  google: { name: 'Google Play', manageUrl: 'https://play.google.com/store/account/subscriptions' },
};

/** The store alone knows whether the plan will renew, so this promises only what is paid for. */
export function describeTerm({ isTrial, expiresAt }: Entitlement): string | undefined {
  if (expiresAt === null) return undefined;
  const day = new Date(expiresAt).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return isTrial ? `Your free month runs until ${day}.` : `Your plan is paid until ${day}.`;
}

/** What stands between the listener and a plan that they have bought, if anything does. */
export function describeHoldUp({ awaiting, daysToVerify }: PlanState): string | null {
  if (daysToVerify === 0) return 'Connect to verify your plan. Premium is paused until then.';
  if (daysToVerify !== null) {
    return `Connect to verify your plan. Premium works offline for ${formatCount(daysToVerify, 'more day')}.`;
  }
  if (awaiting === 'payment') {
    return 'Your purchase is waiting for approval. Premium starts as soon as it goes through.';
  }
  if (awaiting === 'verification') {
    return "Your purchase is safe, but we couldn't confirm it yet. We try again each time you open Inkhum.";
  }
  return null;
}
