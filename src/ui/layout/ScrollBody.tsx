import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { useContentBottomPadding } from './insets';
import { usePullToRefresh } from './usePullToRefresh';

interface ScrollBodyProps {
  children: ReactNode;
  /** False for a form or static text. */
  isRefreshable?: boolean;
}

/** The scrolling body of a Screen, with the screen margin and a gap between its children. */
export function ScrollBody({ children, isRefreshable = true }: ScrollBodyProps) {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = usePullToRefresh();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
