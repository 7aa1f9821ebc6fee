import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { IconName } from '../../components/Icon';
import { MeterRow } from '../../components/MeterRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePlan, useVoices } from '../../hooks/useStores';
import { FREE_BOOKS, FREE_READ_ALONG_MS, FREE_TURBO_MS, FREE_VOICES } from '../../plan/gates';
import { describeHoldUp, describeTerm, STORES } from '../../plan/planWords';
import { nextReward } from '../../plan/rewards';
import { formatLength, HOUR_MS, MINUTE_MS } from '../../utils/time';

type Meter = 'readAlongMs' | 'turboMs' | 'totalListenedMs';

/** Rounded down to the minute, so that listening does not redraw Settings on every tick. */
function useMeterMs(meter: Meter): number {
  return usePlan(({ usage }) => Math.floor(usage[meter] / MINUTE_MS) * MINUTE_MS);
}

function StatusRow(): ReactElement {
  const navigation = useStackNavigation();
  const isPremium = usePlan((plan) => plan.isPremium);
  const entitlement = usePlan((plan) => plan.entitlement);

  if (isPremium) {
    const title = entitlement.isTrial ? 'Premium trial' : 'Premium';
    return <Row icon="star" title={title} detail={describeTerm(entitlement)} />;
  }
  const hasLapsed = !entitlement.isPremium && entitlement.expiresAt !== null;
  return (
    <Row
      icon="star"
      title="Free plan"
      value="See Premium"
      detail={
        hasLapsed
          ? 'Premium ended. Nothing was deleted.'
          : `${FREE_BOOKS} books, ${FREE_VOICES} voices and unlimited listening`
      }
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

interface AllowanceRowProps {
  icon: IconName;
  title: string;
  meter: Meter;
  limitMs: number;
}

function AllowanceRow({ meter, limitMs, ...row }: AllowanceRowProps): ReactElement {
  const leftMs = Math.max(0, limitMs - useMeterMs(meter));
  const value = leftMs > 0 ? `${formatLength(leftMs)} left today` : 'Back at midnight';
  return <MeterRow {...row} value={value} fraction={leftMs / limitMs} />;
}

export function PlanSection(): ReactElement {
  const { device, showFailure } = useServices();
  const isPremium = usePlan((plan) => plan.isPremium);
  const hasSubscribed = usePlan((plan) => plan.entitlement.expiresAt !== null);
  const holdUp = usePlan(describeHoldUp);
  const listenedMs = useMeterMs('totalListenedMs');
  const reward = nextReward(useVoices(), listenedMs / HOUR_MS);
  const store = STORES[device.billing.store];

  return (
    <>
      {holdUp !== null && <Notice text={holdUp} />}
      <RowGroup label="Your plan">
        <StatusRow />
        {!isPremium && (
          <AllowanceRow
            icon="bolt"
            title="Read-along"
            meter="readAlongMs"
            limitMs={FREE_READ_ALONG_MS}
          />
        )}
        {!isPremium && (
          <AllowanceRow icon="gauge" title="Turbo voices" meter="turboMs" limitMs={FREE_TURBO_MS} />
        )}
        {reward && (
          <MeterRow
            icon="gift"
            title={`Next reward: ${reward.voice.name}`}
            detail={`Listen ${formatLength(reward.hours * HOUR_MS - listenedMs)} more to keep this voice`}
            fraction={listenedMs / (reward.hours * HOUR_MS)}
          />
        )}
        {hasSubscribed && (
          <Row
            icon="repeat"
            role="link"
            title="Manage subscription"
            detail={`Change or cancel it in ${store.name}`}
            onPress={() => Linking.openURL(store.manageUrl).catch(showFailure)}
          />
        )}
      </RowGroup>
    </>
  );
}
