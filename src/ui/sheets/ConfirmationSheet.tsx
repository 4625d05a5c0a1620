import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '@/api/connection';
import { describeError } from '@/i18n/describeError';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { Text } from '../primitives/Text';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  subtitle?: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** For an action that sends no request. */
  worksOffline?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { title, subtitle, message, confirmLabel, cancelLabel, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const isBlocked = useConnectionStatus() === 'offline' && !props.worksOffline;
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function confirmAction() {
    setIsRunning(true);
    setError(null);
    try {
      await onConfirm();
      onClose();
    } catch (failure) {
      setError(failure);
    } finally {
      setIsRunning(false);
    }
  }

  function closeUnlessRunning() {
    if (!isRunning) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={closeUnlessRunning}
      isDraggable={!isRunning}
      actions={
        <>
          <Button
            variant="plain"
            label={cancelLabel ?? t('common.cancel')}
            onPress={closeUnlessRunning}
          />
          <Button
            variant={props.isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isRunning}
            isDisabled={isBlocked}
            onPress={confirmAction}
          />
        </>
      }
    >
      {!!message && <Text color="muted">{message}</Text>}
      {props.children}
      {isBlocked && <Notice tone="warning" message={t('connection.required')} />}
      {!!error && !isBlocked && <Notice tone="danger" message={describeError(error)} />}
    </Sheet>
  );
}
