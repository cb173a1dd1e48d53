import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {useLogbook} from '@hooks/useLogbook';
import {useStackNavigation} from '@navigation/navigationHooks';
import {RemindersRow} from '@screens/shared/reminders/RemindersRow';
import {useTranslation} from 'react-i18next';

export function PlanningSection() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const deadlineCount = useLogbook(state => state.deadlines.length);
  return (
    <>
      <SectionHeader title={t('planning.title')} />
      <ListCard>
        <ListRow
          icon={faCalendarCheck}
          title={t('planning.deadlines.title')}
          value={String(deadlineCount)}
          onPress={() => navigation.navigate('Deadlines')}
        />
        <RemindersRow />
      </ListCard>
    </>
  );
}
