import {Skeleton} from '@components/atoms/Skeleton';
import {Column} from '@components/atoms/Stack';
import {ListCardSkeleton} from '@components/molecules/ListCardSkeleton';
import {
  ScreenFrame,
  useContentPadding,
} from '@components/templates/ScreenFrame';
import {useTranslation} from 'react-i18next';

/** The Dashboard's outline, shown while the logbook loads. */
export function LoadingScreen() {
  const {t} = useTranslation();
  const contentPadding = useContentPadding({hasFooter: false});
  return (
    <ScreenFrame>
      <Column
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        gap="cardGap"
        style={contentPadding}>
        <Skeleton height={40} width="50%" />
        <Skeleton height={200} />
        <ListCardSkeleton />
        <ListCardSkeleton />
      </Column>
    </ScreenFrame>
  );
}
