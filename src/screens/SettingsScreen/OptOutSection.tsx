import { type ReactElement, useState } from 'react';
import { EmailForm } from '../../components/EmailForm';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useEmailForm } from '../../hooks/useEmailForm';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useStores';

export function OptOutSection(): ReactElement {
  const { settings } = useServices();
  const analyticsOn = useSettings((state) => state.analyticsOn);
  const email = useSettings((state) => state.email);
  const form = useEmailForm();
  const [isFormOpen, setFormOpen] = useState(false);

  return (
    <RowGroup label="Privacy" footnote="Inkhum never sends your books or their audio anywhere.">
      <SwitchRow
        icon="chart"
        title="Share analytics"
        detail="Anonymous counts, never what you read"
        on={analyticsOn}
        onChange={(on) => settings.setState({ analyticsOn: on })}
      />
      <Row
        icon="mail"
        title="E-mail and reminders"
        detail={email ?? 'No address given'}
        aria-expanded={isFormOpen}
        trailing={<Icon name={isFormOpen ? 'up' : 'down'} size={18} color="inkSoft" />}
        onPress={() => setFormOpen(!isFormOpen)}
      />
      {isFormOpen && <EmailForm {...form.props} />}
      {email !== null && (
        <Row
          destructive
          icon="trash"
          title="Stop e-mail and delete my address"
          trailing={null}
          onPress={form.deleteAddress}
        />
      )}
    </RowGroup>
  );
}
