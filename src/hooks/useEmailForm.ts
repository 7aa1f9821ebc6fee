import { useState } from 'react';
import { useStore } from 'zustand';
import { emailAddressSchema } from '../api/contract';
import type { CheckboxProps } from '../components/Checkbox';
import type { EmailFormProps } from '../components/EmailForm';
import { REMINDER_DAYS_AHEAD, reminderTime } from '../outreach/trialReminder';
import { useServices } from './useServices';
import { usePlan, useSettings } from './useStores';

export interface EmailFormState {
  props: EmailFormProps;
  /** False when the address was turned down, with the reason shown beside it. */
  save(): boolean;
  deleteAddress(): void;
}

/** A ticked box holds at once. The address holds when it is saved. */
export function useEmailForm({ trialOnOffer = false } = {}): EmailFormState {
  const { settings, emailSync, trialReminder, device, showFailure } = useServices();
  const saved = useSettings((state) => state);
  const isBehind = useStore(emailSync.store, (state) => state.isBehind);
  const canRemind = usePlan((plan) => reminderTime(plan.entitlement, device.clock.now()) !== null);
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [mayNotify, setMayNotify] = useState(true);

  const address = draft ?? saved.email ?? '';
  const isUnsaved = address.trim() !== (saved.email ?? '');
  const offersReminder = trialOnOffer || canRemind;
  const wantsMail = (offersReminder && saved.trialReminder) || saved.newsletter;

  function edit(text: string | null): void {
    setDraft(text);
    setError(undefined);
  }

  function deleteAddress(): void {
    settings.setState({ email: null, newsletter: false });
    edit(null);
  }

  function save(): boolean {
    if (!isUnsaved) return true;
    if (address.trim() === '') {
      deleteAddress();
      return true;
    }
    const email = emailAddressSchema.safeParse(address);
    if (!email.success || !wantsMail) {
      setError(email.error?.issues[0].message ?? 'Tick what you would like us to send');
      return false;
    }
    settings.setState({ email: email.data });
    edit(null);
    return true;
  }

  function status(): string | null {
    if (isBehind)
      return "Your choice is saved, but it hasn't reached us yet. Inkhum will try again.";
    if (!saved.email || !wantsMail) return null;
    return 'Saved. We write only once you have followed the link in our confirmation e-mail.';
  }

  const reminder: CheckboxProps = {
    label: 'Remind me before my trial ends',
    detail: mayNotify
      ? `${REMINDER_DAYS_AHEAD} days ahead, on this phone and by e-mail`
      : "By e-mail only. Notifications are off in your phone's settings.",
    checked: saved.trialReminder,
    onChange(checked) {
      setError(undefined);
      if (checked) trialReminder.turnOn().then(setMayNotify, showFailure);
      else trialReminder.turnOff();
    },
  };
  const newsletter: CheckboxProps = {
    label: 'Send me the newsletter',
    detail: 'New voices and features, by e-mail',
    checked: saved.newsletter,
    onChange(checked) {
      setError(undefined);
      settings.setState({ newsletter: checked });
    },
  };

  return {
    save,
    deleteAddress,
    props: {
      choices: offersReminder ? [reminder, newsletter] : [newsletter],
      address,
      error,
      isUnsaved,
      status: status(),
      onChangeAddress: edit,
      onSave: save,
    },
  };
}
