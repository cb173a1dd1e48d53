import type {Membership} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useShareJoinCode} from '@hooks/unit/useShareJoinCode';
import {useTranslation} from 'react-i18next';
import {UnitHeadline} from './UnitHeadline';

export function JoinCodeCard({unit}: Pick<Membership, 'unit'>) {
  const {t} = useTranslation();
  const shareJoinCode = useShareJoinCode(unit);
  return (
    <SummaryCard>
      <UnitHeadline
        label={t('unit.code.title')}
        title={unit.joinCode ?? ''}
        message={t('unit.code.hint', {unitName: unit.name})}
        isCode
      />
      <Button
        label={t('unit.code.share')}
        icon={faArrowUpFromBracket}
        onPress={shareJoinCode.run}
      />
    </SummaryCard>
  );
}
