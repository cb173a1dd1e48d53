import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useRefreshControl} from '@hooks/useRefreshControl';
import {useStackNavigation} from '@navigation/navigationHooks';
import type {ReactNode} from 'react';

interface UnitScrollScreenProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function UnitScrollScreen({
  title,
  ...screenProps
}: UnitScrollScreenProps) {
  const navigation = useStackNavigation();
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      refreshControl={useRefreshControl()}
      {...screenProps}
    />
  );
}
