import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { refetchScreenQueries } from '@/api/queryClient';
import { useTheme } from '@/theme';

export function usePullToRefresh() {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen() {
    setIsRefreshing(true);
    await refetchScreenQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
