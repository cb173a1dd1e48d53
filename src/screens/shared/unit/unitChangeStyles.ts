import type {IconDefinition} from '@components/atoms/Icon';
import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {faUserShield} from '@fortawesome/free-solid-svg-icons/faUserShield';
import {faUsersSlash} from '@fortawesome/free-solid-svg-icons/faUsersSlash';
import type {UnitChange} from '@hooks/unit/useUnitChange';
import type {Tone} from '@theme/colors';

export const UNIT_CHANGE_STYLES: Record<
  UnitChange['kind'],
  {icon: IconDefinition; tone: Tone}
> = {
  leave: {icon: faRightFromBracket, tone: 'red'},
  replaceCode: {icon: faArrowsRotate, tone: 'amber'},
  disband: {icon: faUsersSlash, tone: 'red'},
  promote: {icon: faUserShield, tone: 'info'},
  demote: {icon: faUser, tone: 'amber'},
  remove: {icon: faUserMinus, tone: 'red'},
  transfer: {icon: faKey, tone: 'amber'},
};
