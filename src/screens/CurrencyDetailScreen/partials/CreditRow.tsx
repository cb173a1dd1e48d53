import {formatDate, type Flight, type FlightCredit} from '@bladetime/core';
import {DateTile} from '@components/atoms/DateTile';
import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Tag} from '@components/atoms/Tag';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import type {CurrencyDetail} from '@hooks/currency/useCurrencyDetail';
import {formatAmountValue} from '@screens/shared/ruleMappers';
import {spacing} from '@theme/tokens';
import {StyleSheet} from 'react-native';
import {mapCreditRow} from '../mappers';

interface CreditRowProps {
  credit: FlightCredit<Flight>;
  detail: CurrencyDetail;
  onPress(): void;
}

/** A flight, with the amount that it contributes to the rule. */
export function CreditRow({credit, detail, onPress}: CreditRowProps) {
  const {date, tags} = credit.flight;
  const {measurementUnit} = detail.rule;
  const {title, subtitle, amount, amountCaption} = mapCreditRow(credit, detail);
  const amountText = `${formatAmountValue(amount, measurementUnit)} ${amountCaption}`;
  const label = [formatDate(date), title, amountText, subtitle, ...tags]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <DateTile date={date} caption="shortMonth" />
      <Column isFlexible>
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== '' && (
          <Text variant="caption" isSecondary>
            {subtitle}
          </Text>
        )}
        {tags.length > 0 && (
          <Row gap="xs" isWrapping style={styles.tags}>
            {tags.map(tag => (
              <Tag key={tag} label={tag} />
            ))}
          </Row>
        )}
      </Column>
      <Column align="flex-end">
        {measurementUnit === 'hours' ? (
          <Hours tenths={amount} />
        ) : (
          <Text variant="subheading">{amount}</Text>
        )}
        <Text variant="caption" isSecondary maxFontSizeMultiplier={1.3}>
          {amountCaption}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  tags: {marginTop: spacing.xs},
});
