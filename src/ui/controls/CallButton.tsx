import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/DeviceContext';
import { showErrorToast } from '../states/Toast';
import { IconButton } from './IconButton';

interface CallButtonProps {
  phone: string;
  /** For a list, where each button must name its person. */
  label?: string;
}

export function CallButton({ phone, label }: CallButtonProps) {
  const { t } = useTranslation();
  const device = useDevice();
  return (
    <IconButton
      variant="round"
      icon="phone-outline"
      label={label ?? t('common.call')}
      onPress={() => device.dialPhone(phone).catch(showErrorToast)}
    />
  );
}
