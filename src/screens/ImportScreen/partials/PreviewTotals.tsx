import {Column} from '@components/atoms/Stack';
import type {ImportReview, PlannedImport} from '@hooks/import/useImportReview';
import {useLogbook} from '@hooks/useLogbook';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {listNotices} from '../mappers/noticeMappers';
import {Notice} from './Notice';
import {TotalsCard} from './TotalsCard';

interface PreviewTotalsProps {
  review: ImportReview;
  plannedImport: PlannedImport;
}

export function PreviewTotals({review, plannedImport}: PreviewTotalsProps) {
  const {t} = useTranslation();
  const airframes = useLogbook(state => state.airframes);
  const notices = listNotices(plannedImport, {
    table: review.file.table,
    mapping: review.options.mapping,
    airframes,
  });
  return (
    <Column gap="cardGap" style={styles.footer}>
      <TotalsCard
        title={t('import.preview.added')}
        totals={plannedImport.totals}
      />
      <Column gap="sm">
        {notices.map(message => (
          <Notice key={message} message={message} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({footer: {paddingTop: spacing.cardGap}});
