import {Button} from '@components/atoms/Button';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {useOpenSignIn} from '@hooks/account/useOpenSignIn';
import {useSyncStore} from '@hooks/sync/useSyncStore';
import {useMembership} from '@hooks/unit/useMembership';
import {useMembershipLoadStatus} from '@hooks/unit/useMembershipLoadStatus';
import {useStackNavigation} from '@navigation/navigationHooks';
import {UnitHeadline} from '@screens/shared/unit/UnitHeadline';
import {useTranslation} from 'react-i18next';
import {UnitSummaryCard} from './UnitSummaryCard';

/** The unit's summary, or the next step toward a board. */
export function UnitCard() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openSignIn = useOpenSignIn();
  const sessionStatus = useSyncStore(state => state.sessionStatus);
  const membership = useMembership();
  const loadStatus = useMembershipLoadStatus();
  if (sessionStatus === 'restoring') {
    return null;
  }
  if (membership?.role === 'commander') {
    return <UnitSummaryCard unitName={membership.unit.name} />;
  }
  if (sessionStatus === 'signedIn' && !membership && loadStatus) {
    return (
      <SummaryCard>
        <UnitHeadline
          label={t('unit.dashboard.title')}
          title={t('unit.dashboard.loadingTitle')}
          message={loadStatus.errorMessage ?? t('common.loading')}
        />
        {loadStatus.errorMessage !== null && (
          <Button
            label={t('common.retry')}
            isBusy={loadStatus.isLoading}
            onPress={loadStatus.retry}
          />
        )}
      </SummaryCard>
    );
  }

  const signedInStep = membership ? 'member' : 'noUnit';
  const step = sessionStatus === 'signedIn' ? signedInStep : 'signedOut';
  return (
    <SummaryCard>
      <UnitHeadline
        label={t('unit.dashboard.title')}
        title={membership?.unit.name ?? t('unit.create.title')}
        message={t(`unit.dashboard.${step}.message`)}
      />
      <Button
        label={t(`unit.dashboard.${step}.action`)}
        onPress={
          step === 'signedOut' ? openSignIn : () => navigation.navigate('Unit')
        }
      />
    </SummaryCard>
  );
}
