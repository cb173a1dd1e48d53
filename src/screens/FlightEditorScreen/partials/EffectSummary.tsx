import type {Draft, Flight} from '@bladetime/core';
import {Icon} from '@components/atoms/Icon';
import {Row} from '@components/atoms/Stack';
import {Tag} from '@components/atoms/Tag';
import {Text} from '@components/atoms/Text';
import {TONE_ICONS} from '@components/atoms/toneIcons';
import {Touchable} from '@components/atoms/Touchable';
import {Callout} from '@components/molecules/Callout';
import {Sheet} from '@components/organisms/Sheet';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import {useFlightEffects} from '@hooks/flights/useFlightEffects';
import {useLogbook} from '@hooks/useLogbook';
import {useToday} from '@hooks/useToday';
import {size, spacing} from '@theme/tokens';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {toEffectMessages} from '../effectMappers';

interface EffectSummaryProps {
  control: FlightFormControl;
  openedFlight: Draft<Flight>;
}

/** The flight's most important effect on currency. It opens a sheet that lists every effect. */
export function EffectSummary({control, openedFlight}: EffectSummaryProps) {
  const {t} = useTranslation();
  const today = useToday();
  const airframeNames = useLogbook(state => state.airframeNames);
  const airframeId = useWatch({control, name: 'airframeId'});
  const effects = useFlightEffects(control, openedFlight);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!effects) {
    return null;
  }

  const [
    headline = {tone: 'neutral' as const, text: t('flights.effects.none')},
    ...otherMessages
  ] = toEffectMessages(effects, {today, airframeId, airframeNames});
  const color = `${headline.tone}Text` as const;

  return (
    <>
      <Touchable
        aria-live="polite"
        onPress={() => setIsSheetVisible(true)}
        style={styles.summary}>
        <Row gap="sm" justify="center">
          <Icon icon={TONE_ICONS[headline.tone]} color={color} />
          <Text
            variant="label"
            color={color}
            maxFontSizeMultiplier={1.3}
            style={styles.text}>
            {headline.text}
          </Text>
          {otherMessages.length > 0 && (
            <Tag label={`+${otherMessages.length}`} />
          )}
        </Row>
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={t('flights.effects.title')}
        subtitle={t('flights.effects.subtitle')}
        onClose={() => setIsSheetVisible(false)}>
        {[headline, ...otherMessages].map(({tone, text}) => (
          <Callout key={`${tone}/${text}`} tone={tone} message={text} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the touch target use the footer's padding.
  summary: {
    minHeight: size.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
  },
  text: {flexShrink: 1},
});
