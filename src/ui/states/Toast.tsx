import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useDevice } from '@/device/DeviceContext';
import { describeError } from '@/i18n/describeError';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const VISIBLE_MILLISECONDS = 4_000;

const useToast = create<{ toast: { message: string; isError: boolean } | null }>(() => ({
  toast: null,
}));

/** Confirms an action that succeeded. */
export function showToast(message: string): void {
  useToast.setState({ toast: { message, isError: false } });
}

/** Reports a failed action that has no form or sheet to show the error in. */
export function showErrorToast(error: unknown): void {
  useToast.setState({ toast: { message: describeError(error), isError: true } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function ToastHost() {
  const styles = useStyles();
  const device = useDevice();
  const { top } = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (!toast.isError) {
      device.playConfirmationHaptic();
    }
    const timer = setTimeout(hideToast, VISIBLE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [device, toast]);

  return (
    toast && (
      <View style={[styles.host, { top: top + spacing.sm }]}>
        <Animated.View role="status" entering={FadeInUp.duration(180)} style={styles.toast}>
          <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} color="onToast" />
          <Text weight="medium" color="onToast">
            {toast.message}
          </Text>
        </Animated.View>
      </View>
    )
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.headline + 2,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
}));
