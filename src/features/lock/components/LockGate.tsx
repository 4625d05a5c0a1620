import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLock, useLockAfterBackground } from '../lockState';
import { LockScreen } from '../screens/LockScreen';

/** Covers the app while it is locked. The screens stay mounted, so that no typed text is lost. */
export function LockGate({ children }: { children: ReactNode }) {
  const { isLocked } = useLock();
  useLockAfterBackground();
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);
  return (
    <>
      <View aria-hidden={isLocked} style={styles.app}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
