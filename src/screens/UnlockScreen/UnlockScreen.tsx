import {Button} from '@components/atoms/Button';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Callout} from '@components/molecules/Callout';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {faLockOpen} from '@fortawesome/free-solid-svg-icons/faLockOpen';
import {useUnlock} from '@hooks/unlock/useUnlock';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useTranslation} from 'react-i18next';

const FEATURES = [
  {key: 'import', icon: faFileImport},
  {key: 'pdf', icon: faFilePdf},
  {key: 'sync', icon: faArrowsRotate},
] as const;

const OUTCOME_TONES = {
  cancelled: 'neutral',
  notFound: 'info',
  failed: 'red',
} as const;

export function UnlockScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {lockedOutcome, purchase, restore} = useUnlock();

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('unlock.title')}
          backKind="close"
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {lockedOutcome && (
            <Column accessible role="alert" aria-live="polite">
              <Callout
                tone={OUTCOME_TONES[lockedOutcome]}
                message={t(`unlock.outcome.${lockedOutcome}`)}
              />
            </Column>
          )}
          <Button
            label={t('unlock.purchase')}
            isBusy={purchase.isBusy}
            isDisabled={restore.isBusy}
            onPress={purchase.run}
          />
          <Button
            variant="link"
            label={t('unlock.restore')}
            isBusy={restore.isBusy}
            isDisabled={purchase.isBusy}
            onPress={restore.run}
          />
        </>
      }>
      <SummaryCard>
        <Column gap="xs">
          <Text variant="overline" color="accent">
            {t('unlock.overline')}
          </Text>
          <Text variant="display">{t('unlock.headline')}</Text>
          <Text isSecondary>{t('unlock.terms')}</Text>
        </Column>
      </SummaryCard>
      <ListCard>
        {FEATURES.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`unlock.features.${key}.title`)}
            subtitle={t(`unlock.features.${key}.description`)}
          />
        ))}
      </ListCard>
      <Callout icon={faLockOpen} message={t('unlock.neverLocked')} />
    </ScrollScreen>
  );
}
