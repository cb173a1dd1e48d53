import {Icon} from '@components/atoms/Icon';
import {Logo} from '@components/atoms/Logo';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {createThemedStyles} from '@theme/theme';
import {radius, size, typography} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';

const BENEFITS = [
  {key: 'log', icon: faBolt},
  {key: 'due', icon: faClock},
  {key: 'privacy', icon: faLock},
] as const;

export function Introduction() {
  const styles = useStyles();
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Column gap={isCompact ? 'md' : 'xxl'}>
      <Logo size={isCompact ? 52 : 78} />
      <Column gap="sm">
        <Text role="heading" variant={isCompact ? 'display' : 'hero'}>
          {t('common.appName')}
        </Text>
        <Text variant="subheading" isSecondary style={styles.tagline}>
          {t('onboarding.welcome.tagline')}
        </Text>
      </Column>
      <Column gap={isCompact ? 'sm' : 'lg'}>
        {BENEFITS.map(({key, icon}) => (
          <Row key={key} gap="md">
            <Column align="center" justify="center" style={styles.tile}>
              <Icon icon={icon} color="accent" />
            </Column>
            <Column isFlexible>
              <Text variant={isCompact ? 'label' : 'rowTitle'}>
                {t(`onboarding.welcome.benefits.${key}`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  tagline: {fontWeight: typography.body.fontWeight},
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.primaryContainerInset,
  },
}));
