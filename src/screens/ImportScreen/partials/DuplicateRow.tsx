import {
  getCandidateKey,
  type DuplicateReason,
  type ImportCandidate,
} from '@bladetime/core';
import {Icon} from '@components/atoms/Icon';
import {Column, Row} from '@components/atoms/Stack';
import {Touchable} from '@components/atoms/Touchable';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import type {ImportReview} from '@hooks/import/useImportReview';
import {createThemedStyles} from '@theme/theme';
import {radius} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {CandidateRow} from './CandidateRow';

const CHECKBOX_SIZE = 24;

interface DuplicateRowProps {
  candidate: ImportCandidate;
  reason: DuplicateReason;
  review: ImportReview;
}

export function DuplicateRow({candidate, reason, review}: DuplicateRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isChecked = review.decisions.forcedCandidateKeys.has(
    getCandidateKey(candidate),
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityHint={t('import.duplicate.importAnyway')}
      onPress={() => review.toggleDuplicate(candidate)}>
      <Row gap="md">
        <Column
          align="center"
          justify="center"
          style={[styles.checkbox, isChecked && styles.checked]}>
          {isChecked && <Icon icon={faCheck} color="onPrimary" size={14} />}
        </Column>
        <Column isFlexible>
          <CandidateRow
            candidate={candidate}
            status={t(
              `import.duplicate.${isChecked ? 'importAnyway' : reason}`,
            )}
          />
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderRadius: radius.tag,
    borderWidth: 2,
    borderColor: colors.neutralBar,
  },
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
