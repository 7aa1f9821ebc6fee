import type { StoreFailure } from '../types/billing';

export class BillingError extends Error {
  readonly failure: StoreFailure;

  constructor(failure: StoreFailure) {
    super(`The store did not finish: ${failure}`);
    this.failure = failure;
  }
}
