import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {Logo} from '@components/atoms/Logo';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {faBook} from '@fortawesome/free-solid-svg-icons/faBook';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useStackNavigation} from '@navigation/navigationHooks';
import {size} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {privacyPolicyUrl} from '../../../app.json';
import {version} from '../../../package.json';

const TOPICS = [
  {key: 'record', icon: faBook},
  {key: 'privacy', icon: faLock},
  {key: 'endorsement', icon: faScaleBalanced},
  {key: 'credits', icon: faPalette},
] as const;

export function AboutScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openLink = useAsyncAction(
    (url: string) => Linking.openURL(url),
    () => t('settings.about.linkFailed'),
  );
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('settings.about.title')}
          onBack={navigation.goBack}
        />
      }>
      <SummaryCard hasWatermark={false}>
        <Row gap="lg">
          <Logo size={size.row} />
          <Column isFlexible>
            <Text variant="figure">{t('common.appName')}</Text>
            <Text isSecondary>{t('settings.about.version', {version})}</Text>
          </Column>
        </Row>
      </SummaryCard>
      {TOPICS.map(({key, icon}) => (
        <Card key={key}>
          <Row gap="md" align="flex-start">
            <IconTile icon={icon} />
            <Column gap="xs" isFlexible>
              <Text role="heading" variant="button">
                {t(`settings.about.${key}.title`)}
              </Text>
              <Text isSecondary>{t(`settings.about.${key}.text`)}</Text>
            </Column>
          </Row>
        </Card>
      ))}
      {privacyPolicyUrl !== null && (
        <Button
          variant="secondary"
          label={t('settings.about.privacyPolicy')}
          onPress={() => openLink.run(String(privacyPolicyUrl))}
        />
      )}
    </ScrollScreen>
  );
}
