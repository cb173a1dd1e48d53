import {formatDate, type AmbiguousDate, type DateOrder} from '@bladetime/core';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QuestionRow} from './QuestionRow';

const DATE_ORDERS: readonly DateOrder[] = ['monthFirst', 'dayFirst'];

interface DateOrderQuestionProps {
  ambiguousDate: AmbiguousDate;
  value: DateOrder;
  isAssumed: boolean;
  onChange(dateOrder: DateOrder): void;
}

export function DateOrderQuestion({
  ambiguousDate,
  value,
  isAssumed,
  onChange,
}: DateOrderQuestionProps) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formatExample = (dateOrder: DateOrder) =>
    t('import.questions.dateExample', {
      text: ambiguousDate.text,
      date: formatDate(ambiguousDate[dateOrder]),
    });

  return (
    <>
      <QuestionRow
        icon={faCalendar}
        title={t(`import.questions.dateReading.${value}`)}
        answer={formatExample(value)}
        isAssumed={isAssumed}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('import.questions.dateOrder')}
        subtitle={t('import.questions.dateOrderHint')}
        options={DATE_ORDERS.map(dateOrder => ({
          value: dateOrder,
          label: t(`import.questions.${dateOrder}`),
          description: formatExample(dateOrder),
        }))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
