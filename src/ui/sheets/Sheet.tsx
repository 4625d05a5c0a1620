import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/lib/useBackButton';
import { addOpacity, createThemedStyles, radii, sizes, spacing } from '@/theme';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** The user asked to close the sheet. The parent closes it by unmounting it. */
  onClose: () => void;
  /** False while `onClose` may decline, because a drag cannot be undone. */
  isDraggable?: boolean;
  /** Buttons at the bottom right, the main one last. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps) {
  const { title, subtitle, onClose, isDraggable = true, actions, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useBackButton(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enablePanDownToClose={isDraggable}
      topInset={top}
      maxDynamicContentSize={height - top - spacing.xl}
      // Also called after the closing animation of an unmounted sheet, whose ref is then null.
      onDismiss={() => modalRef.current && onClose()}
      style={{ marginHorizontal: Math.max(width - sizes.maxContentWidth, 0) / 2 }}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backdropComponent={() => <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="lg"
          style={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          <Row gap="sm" style={styles.header}>
            <Column isFlexible>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="secondary" color="muted">
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
          {!!actions && (
            <Row wraps gap="sm" justify="flex-end">
              {actions}
            </Row>
          )}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground() {
  return <View style={useStyles().background} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const fill = { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0 } as const;

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { ...fill, backgroundColor: addOpacity(colors.scrim, 0.45) },
  background: {
    ...fill,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: spacing.lg },
  header: { marginRight: -spacing.md, marginBottom: -spacing.xs },
}));
