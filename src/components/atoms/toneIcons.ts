import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faCircleMinus} from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {Tone} from '@theme/colors';
import type {IconDefinition} from './Icon';

export const TONE_ICONS: Record<Tone, IconDefinition> = {
  green: faCircleCheck,
  amber: faClock,
  red: faTriangleExclamation,
  neutral: faCircleMinus,
  info: faCircleInfo,
};
