const lightColors = {
  background: '#F2F3F8',
  surface: '#FFFFFF',
  surfaceVariant: '#E6E7F1',
  /** A control or tile that sits on `surface`. */
  surfaceInset: '#F2F3F8',
  /** The selected segment of a segmented control. */
  surfaceRaised: '#FFFFFF',
  text: '#15163A',
  textSecondary: '#5B5D7A',
  divider: '#E9EAF2',
  /** The track of a switch that is off, and a sheet's handle. */
  outline: '#C4C6D9',
  primaryContainer: '#0A0B5C',
  /** A control or divider that sits on `primaryContainer`. */
  primaryContainerInset: '#282970',
  onPrimaryContainer: '#FFFFFF',
  onPrimaryContainerVariant: '#A9ABDD',
  /** On `primaryContainer` only. */
  accent: '#C7FF70',
  onAccent: '#0A0B5C',
  primary: '#0A0B5C',
  onPrimary: '#FFFFFF',
  link: '#2B2FA8',
  danger: '#B3211F',
  onDanger: '#FFFFFF',
  inverseSurface: '#15163A',
  onInverseSurface: '#FFFFFF',
  backdrop: 'rgba(13, 14, 43, 0.5)',
  greenText: '#17702F',
  greenBackground: '#E1F4E4',
  greenBar: '#3BA55A',
  amberText: '#855000',
  amberBackground: '#FFEFCB',
  amberBar: '#EDA51B',
  redText: '#B3211F',
  redBackground: '#FDE5E3',
  redBar: '#D93A34',
  neutralText: '#5B5D7A',
  neutralBackground: '#E6E7F1',
  neutralBar: '#8C8EAB',
  infoText: '#2B2FA8',
  infoBackground: '#E6E7F1',
  infoBar: '#0A0B5C',
  chartDay: '#35B6E4',
  chartNightUnaided: '#8E86EE',
  chartNvg: '#0A0B5C',
  chartNvs: '#D45FB0',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** Selects a `Text`, `Background` and `Bar` color. The three status colors are tones. */
export type Tone = 'green' | 'amber' | 'red' | 'neutral' | 'info';

const darkColors: Colors = {
  ...lightColors,
  background: '#090A1A',
  surface: '#16182F',
  surfaceVariant: '#252847',
  surfaceInset: '#252847',
  surfaceRaised: '#3D4170',
  text: '#ECEDF8',
  textSecondary: '#A2A5C4',
  divider: '#252847',
  outline: '#4A4E7A',
  primaryContainer: '#1B1E6B',
  primaryContainerInset: '#36397D',
  primary: '#C7FF70',
  onPrimary: '#0A0B5C',
  link: '#B4B8FF',
  inverseSurface: '#3D4170',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  greenText: '#72DB8D',
  greenBackground: '#12301C',
  amberText: '#F5BE55',
  amberBackground: '#382A0C',
  redText: '#FF938B',
  redBackground: '#401818',
  neutralText: '#A2A5C4',
  neutralBackground: '#252847',
  infoText: '#B4B8FF',
  infoBackground: '#252847',
  infoBar: '#B4B8FF',
  chartNvg: '#E3E5FF',
};

export type ColorScheme = 'light' | 'dark';

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};
