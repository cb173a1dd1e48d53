import {formatDate, type Flight, type FlightCredit} from '@bladetime/core';
import {Hours} from '@components/atoms/Hours';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {DatedRow} from '@components/molecules/DatedRow';
import type {CurrencyDetail} from '@hooks/currency/useCurrencyDetail';
import {formatAmountValue} from '@screens/shared/ruleMappers';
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
    <Touchable aria-label={label} onPress={() => onPress()}>
      <DatedRow
        date={date}
        dateCaption="shortMonth"
        title={title}
        subtitle={subtitle}
        amount={
          measurementUnit === 'hours' ? (
            <Hours tenths={amount} />
          ) : (
            <Text variant="subheading">{amount}</Text>
          )
        }
        amountCaption={amountCaption}
        tags={tags}
      />
    </Touchable>
  );
}
