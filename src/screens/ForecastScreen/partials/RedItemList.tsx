import type {Forecast} from '@bladetime/core';
import {ListCard} from '@components/molecules/ListCard';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {useOpenItem} from '@hooks/useOpenItem';
import {ReadinessItemRow} from '@screens/shared/ReadinessItemRow';
import {formatItemName} from '@screens/shared/statusMappers';
import {useTranslation} from 'react-i18next';

export function RedItemList({forecast}: {forecast: Forecast}) {
  const {t} = useTranslation();
  const openItem = useOpenItem();
  if (forecast.redItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('planning.forecast.redNow')} />
      <ListCard>
        {forecast.redItems.map(item => (
          <ReadinessItemRow
            key={item.id}
            item={item}
            date={forecast.today}
            title={formatItemName(item)}
            onPress={() => openItem(item)}
          />
        ))}
      </ListCard>
    </>
  );
}
