import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Row } from '../primitives/Stack';
import { useBottomClearance } from './insets';

/** One or two Buttons at the bottom right of a Screen, the main one last. */
export function FloatingActions({ children }: { children: ReactNode }) {
  const bottom = useBottomClearance();
  return (
    <Row wraps gap="sm" justify="flex-end" style={[styles.actions, { bottom }]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
});
