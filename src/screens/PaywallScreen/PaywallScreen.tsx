import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Announcement } from '../../components/Announcement';
import { Button } from '../../components/Button';
import { EmailForm } from '../../components/EmailForm';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopBar } from '../../components/TopBar';
import { useEmailForm } from '../../hooks/useEmailForm';
import { usePlan } from '../../hooks/useStores';
import { describeTerm } from '../../plan/planWords';
import type { StackProps } from '../../types/routes';
import { Benefits } from './Benefits';
import { Masthead } from './Masthead';
import { styles } from './PaywallScreen.styles';
import { pitchFor } from './pitch';
import { PlanChoice } from './PlanChoice';
import { UnsavedAddress } from './UnsavedAddress';
import { useProducts } from './useProducts';

const WELCOME = 'Premium is yours';

export function PaywallScreen({ navigation, route }: StackProps<'Paywall'>): ReactElement {
  const reason = route.params?.reason;
  const isPremium = usePlan((plan) => plan.isPremium);
  const entitlement = usePlan((plan) => plan.entitlement);
  const trialOnOffer = useProducts().data?.some(({ planId }) => planId === 'trial');
  const form = useEmailForm({ trialOnOffer });
  const pitch = isPremium
    ? { headline: WELCOME, text: describeTerm(entitlement) }
    : pitchFor(reason);

  return (
    <Screen>
      <TopBar title="Premium" leaveIcon="close" onLeave={navigation.goBack} />
      {/* The welcome starts from the top, however far down the purchase was made. */}
      <ScrollBody key={pitch.headline}>
        <Masthead {...pitch} />
        <Benefits reason={reason} />
        {isPremium ? (
          <Button size="large" label="Continue" onPress={navigation.goBack} />
        ) : (
          <PlanChoice />
        )}
        <RowGroup
          label="Stay in touch"
          footnote="Premium needs no address. We use yours only for what you tick."
        >
          <EmailForm {...form.props} />
        </RowGroup>
        <View style={styles.legal}>
          <Button
            look="plain"
            size="compact"
            label="Terms of use"
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
          <Button
            look="plain"
            size="compact"
            label="Privacy policy"
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </View>
      </ScrollBody>
      {isPremium && <Announcement text={WELCOME} />}
      <UnsavedAddress form={form} />
    </Screen>
  );
}
