import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {Callout} from '@components/molecules/Callout';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {ModalLayer} from '@components/organisms/ModalLayer';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {useRecoveryCode} from '@hooks/account/useRecoveryCode';
import {LayerContext} from '@theme/layer';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';

/**
 * Covers the app until the user confirms that the code is saved; Android Back does not close it.
 * It is not a route, because the routes change when a profile arrives or the logbook is erased.
 */
export function RecoveryCodeScreen() {
  const {t} = useTranslation();
  const {code, shareCode, dismissCode} = useRecoveryCode();
  const codeVariant = useIsCompact() ? 'button' : 'heading';
  const title = t('account.recoveryCode.title');
  return (
    <ModalLayer
      isVisible={code !== null}
      label={title}
      position="bottom"
      onClose={() => {}}>
      <LayerContext value="background">
        <ScrollScreen
          header={<ScreenHeader title={title} />}
          footer={
            <Button
              label={t('account.recoveryCode.confirm')}
              onPress={dismissCode.run}
            />
          }>
          <Text isSecondary>{t('account.recoveryCode.message')}</Text>
          <SummaryCard>
            <Text variant="overline" color="accent">
              {t('account.fields.recoveryCode')}
            </Text>
            <Text selectable variant={codeVariant}>
              {code}
            </Text>
            <Button
              variant="secondary"
              icon={faArrowUpFromBracket}
              label={t('account.recoveryCode.share')}
              isBusy={shareCode.isBusy}
              onPress={shareCode.run}
            />
          </SummaryCard>
          <Callout
            tone="amber"
            icon={faKey}
            message={t('account.recoveryCode.warning')}
          />
        </ScrollScreen>
      </LayerContext>
    </ModalLayer>
  );
}
