import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Prompt } from '../../components/Prompt';
import type { EmailFormState } from '../../hooks/useEmailForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';

/** Leaving saves a typed address, and asks first if it cannot be saved. */
export function UnsavedAddress({ form }: { form: EmailFormState }): ReactElement | null {
  const navigation = useStackNavigation();
  const [leave, setLeave] = useState<NavigationAction | null>(null);

  usePreventRemove(form.props.isUnsaved, ({ data }) => {
    if (form.save()) navigation.dispatch(data.action);
    else setLeave(data.action);
  });

  if (!leave) return null;
  return (
    <Prompt
      title="Your address isn't saved"
      text={`${form.props.error}, or leave without it.`}
      actions={[
        { label: 'Keep editing', onPress: () => setLeave(null) },
        { label: 'Leave without it', onPress: () => navigation.dispatch(leave) },
      ]}
      onClose={() => setLeave(null)}
    />
  );
}
