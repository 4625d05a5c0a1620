import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { refreshQueries } from '@/api/queryClient';
import { updatePreferences } from '@/lib/preferences';
import { FormSheet, TextField, useZodForm } from '@/ui';
import { isMizaniaServer, useServerUrl } from '../api';
import { serverUrlSchema } from '../validation';

const schema = z.object({ serverUrl: serverUrlSchema });

export function ServerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { serverUrl: useServerUrl() });

  async function saveAddress({ serverUrl }: z.output<typeof schema>) {
    if (await isMizaniaServer(serverUrl)) {
      updatePreferences({ serverUrl });
      onClose();
    } else {
      form.setError('serverUrl', { message: t('auth.server.notFound') });
    }
    // The connection banner must describe the saved server, not the one just tried.
    refreshQueries();
  }

  return (
    <FormSheet
      title={t('auth.server.title')}
      submitLabel={t('auth.server.connect')}
      form={form}
      onSubmit={saveAddress}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="serverUrl"
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        icon="server-outline"
        placeholder="loans.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
