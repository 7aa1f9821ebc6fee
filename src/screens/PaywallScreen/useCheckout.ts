import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Outcome } from '../../plan/subscription';
import type { PlanId } from '../../types/billing';

type Errand = 'purchase' | 'restore';

export const STORE_UNREACHABLE = "The store can't be reached right now. Try again in a moment.";

/** The other outcomes show in the plan itself, or were the listener's own choice. */
const FAILURES: Record<Errand, Partial<Record<Outcome, string>>> = {
  purchase: {
    unavailable: STORE_UNREACHABLE,
    timedOut: 'The store took too long to answer. If you were charged, Premium starts by itself.',
    refused: 'The store turned the purchase down. Check your payment method, then try again.',
    notEntitled: "We couldn't confirm that purchase. If you were charged, tap Restore purchases.",
  },
  restore: {
    unavailable: STORE_UNREACHABLE,
    timedOut: STORE_UNREACHABLE,
    refused: "The store turned that down. Check that you're signed in to it, then try again.",
    notEntitled: 'This store account has no running subscription to restore.',
    unverified: "We couldn't check your subscription just now. Try again when you're online.",
  },
};

interface Checkout {
  busyWith: Errand | null;
  failures: Partial<Record<Errand, string>>;
  purchase(planId: PlanId): void;
  restore(): void;
}

export function useCheckout(): Checkout {
  const { plan, showFailure } = useServices();
  const [busyWith, setBusyWith] = useState<Errand | null>(null);
  const [failures, setFailures] = useState<Checkout['failures']>({});

  function follow(errand: Errand, work: Promise<Outcome>): void {
    setBusyWith(errand);
    setFailures({});
    work
      .then((outcome) => setFailures({ [errand]: FAILURES[errand][outcome] }), showFailure)
      .finally(() => setBusyWith(null));
  }

  return {
    busyWith,
    failures,
    purchase: (planId) => follow('purchase', plan.purchase(planId)),
    restore: () => follow('restore', plan.restore()),
  };
}
