import {
  toggleSingleFlight,
  type RuleDraft,
  type StarterRule,
} from '@bladetime/core';
import {Column, Row} from '@components/atoms/Stack';
import {SwitchIndicator} from '@components/atoms/SwitchIndicator';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {createThemedStyles} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {formatAmount, formatRequirement} from '../ruleMappers';
import {joinTextParts} from '../textMappers';

interface StarterRuleRowProps {
  starterRule: StarterRule;
  onEdit(rule: RuleDraft): void;
  onChange(rule: RuleDraft): void;
  onEnabledChange(ruleId: string, isEnabled: boolean): void;
}

export function StarterRuleRow({
  starterRule: {key, isEnabled, rule},
  onEdit,
  onChange,
  onEnabledChange,
}: StarterRuleRowProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {name} = rule;
  const requirement = joinTextParts([
    formatRequirement(rule),
    rule.minEventTenths > 1
      ? t('onboarding.starterRules.minEvent', {
          amount: formatAmount(rule.minEventTenths, 'hours'),
        })
      : null,
  ]);
  const isNightRule = key === 'nvg' || key === 'nvs';
  const toggledRule = isEnabled && isNightRule && toggleSingleFlight(rule);
  const isSingleFlight = rule.measurementUnit === 'events';

  return (
    <Column>
      <Row gap="md" align="stretch">
        <Touchable
          aria-label={t('onboarding.starterRules.edit', {name, requirement})}
          onPress={() => onEdit(rule)}
          style={styles.summary}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" isSecondary>
            {`${requirement} · `}
            <Text variant="captionBold" color="link">
              {t('common.edit')}
            </Text>
          </Text>
        </Touchable>
        <Touchable
          role="switch"
          aria-label={name}
          aria-checked={isEnabled}
          onPress={() => onEnabledChange(rule.id, !isEnabled)}
          style={styles.ruleSwitch}>
          <SwitchIndicator isOn={isEnabled} />
        </Touchable>
      </Row>
      {toggledRule && (
        <Touchable
          role="switch"
          aria-label={t('onboarding.starterRules.singleFlightLabel', {name})}
          aria-checked={isSingleFlight}
          onPress={() => onChange(toggledRule)}
          style={styles.singleFlightSwitch}>
          <Column isFlexible>
            <Text variant="label">
              {t('onboarding.starterRules.singleFlight')}
            </Text>
          </Column>
          <SwitchIndicator isOn={isSingleFlight} />
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {flex: 1, paddingVertical: spacing.sm + 2},
  ruleSwitch: {justifyContent: 'center'},
  singleFlightSwitch: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceInset,
  },
}));
