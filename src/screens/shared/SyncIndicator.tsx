import {StatusBadge} from '@components/atoms/StatusBadge';
import {Touchable} from '@components/atoms/Touchable';
import {useSyncSummary} from '@hooks/sync/useSyncSummary';
import {useToday} from '@hooks/useToday';
import {size} from '@theme/tokens';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {mapSyncSummary} from './sync/syncMappers';
import {SyncSheet} from './sync/SyncSheet';

/** The sync status in a header. It opens the sync sheet. */
export function SyncIndicator() {
  const summary = useSyncSummary();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {icon, tone, label, accessibilityLabel} = mapSyncSummary(
    summary,
    useToday(),
  );
  if (summary.isRestoring) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => setIsSheetVisible(true)}
        style={styles.touchTarget}>
        <StatusBadge tone={tone} icon={icon} label={label} />
      </Touchable>
      <SyncSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: size.touchTarget, justifyContent: 'center'},
});
