import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useTranslation} from 'react-i18next';

export function DashboardScreen() {
  const {t} = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('common.tabs.Dashboard')} />}>
      {null}
    </ScrollScreen>
  );
}
