import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      isDestructive
      worksOffline
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Asks before the screen is left while `hasUnsavedChanges`. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
