import {Button} from '@components/atoms/Button';
import {Logo} from '@components/atoms/Logo';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {useBottomPadding} from '@components/organisms/useBottomPadding';
import {useOpenSignIn} from '@hooks/account/useOpenSignIn';
import {useBackupRestore} from '@hooks/backup/useBackupRestore';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useIsFocused} from '@react-navigation/native';
import {LayerContext} from '@theme/layer';
import {createThemedStyles} from '@theme/theme';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Introduction} from './partials/Introduction';
import {RestoreBackupButton} from './partials/RestoreBackupButton';

const WATERMARK_SIZE = 620;

export function WelcomeScreen() {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openSignIn = useOpenSignIn();
  const restore = useBackupRestore();
  const isRestoring = restore.chooseAction.isBusy;
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();

  return (
    <LayerContext value="primaryContainer">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.screen, {paddingTop, paddingBottom}]}>
        <View style={styles.watermark}>
          <Logo size={WATERMARK_SIZE} color="onPrimaryContainer" />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <View style={styles.introduction}>
            <Introduction />
          </View>
          <Column gap="sm">
            <Button
              label={t('onboarding.welcome.useOffline')}
              isDisabled={isRestoring}
              onPress={() => navigation.navigate('Setup')}
            />
            <Button
              variant="secondary"
              label={t('onboarding.welcome.signIn')}
              isDisabled={isRestoring}
              onPress={openSignIn}
            />
            <Column>
              <RestoreBackupButton restore={restore} />
              <Text variant="caption" isSecondary isCentered>
                {t('onboarding.welcome.terms')}
              </Text>
            </Column>
          </Column>
        </ScrollView>
      </View>
    </LayerContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  watermark: {position: 'absolute', top: -210, right: -240, opacity: 0.06},
  content: {flexGrow: 1, paddingHorizontal: spacing.xxl},
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
}));
