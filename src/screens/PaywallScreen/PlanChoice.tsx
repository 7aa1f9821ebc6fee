import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PlanOption } from '../../components/PlanOption';
import { useServices } from '../../hooks/useServices';
import { useCondition, usePlan } from '../../hooks/useStores';
import { describeHoldUp, STORES } from '../../plan/planWords';
import { useTheme } from '../../theme';
import { describeOffers } from './offers';
import { styles } from './PaywallScreen.styles';
import { STORE_UNREACHABLE, useCheckout } from './useCheckout';
import { useProducts } from './useProducts';

function NoPrices({ isLoading, onRetry }: { isLoading: boolean; onRetry(): void }): ReactElement {
  const { colors } = useTheme();
  const isOnline = useCondition('online');
  if (!isOnline) return <Notice icon="offline" text="Connect to see the plans and their prices." />;
  if (isLoading) {
    return (
      <ActivityIndicator aria-label="Loading prices" color={colors.accent} style={styles.loading} />
    );
  }
  return (
    <Notice
      icon="alert"
      text={STORE_UNREACHABLE}
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
}

export function PlanChoice(): ReactElement {
  const { billing } = useServices().device;
  const products = useProducts();
  const { busyWith, failures, purchase, restore } = useCheckout();
  const holdUp = usePlan(describeHoldUp);
  // Someone who has already paid is never asked to pay again.
  const hasPaid = usePlan((plan) => plan.entitlement.isPremium || plan.awaiting === 'verification');
  const [chosenName, setChosenName] = useState<string>();

  const offers = describeOffers(products.data ?? [], STORES[billing.store].name);
  const chosen = offers.find(({ name }) => name === chosenName) ?? offers.at(0);
  const notices = (
    <>
      {holdUp !== null && <Notice text={holdUp} />}
      {failures.purchase !== undefined && <Notice icon="alert" text={failures.purchase} />}
    </>
  );

  return (
    <View style={styles.stack}>
      {!hasPaid && !chosen && (
        <NoPrices isLoading={products.isFetching} onRetry={products.refetch} />
      )}
      {hasPaid || !chosen ? (
        notices
      ) : (
        <>
          <View role="radiogroup" style={styles.tight}>
            {offers.map((offer) => (
              <PlanOption
                key={offer.name}
                name={offer.name}
                billed={offer.billed}
                perk={offer.perk}
                chosen={offer === chosen}
                onPress={() => setChosenName(offer.name)}
              />
            ))}
          </View>
          {notices}
          <Button
            size="large"
            label={chosen.action}
            busy={busyWith === 'purchase'}
            disabled={busyWith !== null}
            onPress={() => purchase(chosen.planId)}
          />
          <AppText variant="supporting" color="inkSoft" centered>
            {chosen.terms}
          </AppText>
        </>
      )}
      {failures.restore !== undefined && <Notice icon="alert" text={failures.restore} />}
      <Button
        look="plain"
        label="Restore purchases"
        busy={busyWith === 'restore'}
        disabled={busyWith !== null}
        onPress={restore}
      />
    </View>
  );
}
