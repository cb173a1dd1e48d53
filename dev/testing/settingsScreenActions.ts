export {
  openSetting,
  pressButtons,
  pressControl,
  readStoredState,
} from './screenActions';
