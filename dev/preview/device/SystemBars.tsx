import type {ReactNode} from 'react';
import {createPortal} from 'react-dom';
import {useWindowDimensions} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const HOME_BUTTON_INSETS = {top: 20, right: 0, bottom: 0, left: 0};
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** Provides a phone's safe areas and draws its status bar and home indicator over the app. */
export function SystemBars({
  isEnabled,
  children,
}: {
  isEnabled: boolean;
  children: ReactNode;
}) {
  const {height} = useWindowDimensions();
  const phoneInsets =
    height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;
  const insets = isEnabled ? phoneInsets : NO_INSETS;
  return (
    <SafeAreaInsetsContext value={insets}>
      {children}
      {createPortal(
        <>
          {insets.top > 0 && (
            <div className="status-bar" style={{height: insets.top}} />
          )}
          {insets.bottom > 0 && <div className="home-indicator" />}
        </>,
        document.body,
      )}
    </SafeAreaInsetsContext>
  );
}
