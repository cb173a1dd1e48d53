import {Skeleton} from '@components/atoms/Skeleton';
import {Column} from '@components/atoms/Stack';
import {EmptyState} from '@components/molecules/EmptyState';
import {ListCardSkeleton} from '@components/molecules/ListCardSkeleton';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import type {LoadStatus} from '@hooks/unit/loadStatus';
import {size} from '@theme/tokens';
import {useTranslation} from 'react-i18next';

interface LoadingStateProps {
  loadStatus: LoadStatus;
  errorTitle: string;
  /** Omits the skeleton of the header, for a list whose header is already shown. */
  isListOnly?: boolean;
}

/** A skeleton until the first response, or the error with a retry. */
export function LoadingState({
  loadStatus: {isLoading, errorMessage, retry},
  errorTitle,
  isListOnly,
}: LoadingStateProps) {
  const {t} = useTranslation();
  return errorMessage === null ? (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md">
      {!isListOnly && (
        <>
          <Skeleton height={size.row * 1.5} />
          <Skeleton height={size.chip} width="70%" />
        </>
      )}
      <ListCardSkeleton />
    </Column>
  ) : (
    <EmptyState
      icon={faLinkSlash}
      title={errorTitle}
      message={errorMessage}
      actions={[{label: t('common.retry'), isBusy: isLoading, onPress: retry}]}
    />
  );
}
