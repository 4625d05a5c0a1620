import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requireText } from '@/lib/validation';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ConfirmationSheet, FormScreen, Notice, showToast, TextField, useZodForm } from '@/ui';
import { useCreateSmsTemplate, useDeleteSmsTemplate, useUpdateSmsTemplate } from '../api';
import { SmsBodyField } from '../components/SmsBodyField';
import { ExampleSmsPreview } from '../components/SmsPreview';
import { getTemplateName } from '../descriptions';
import { smsBodySchema } from '../smsBody';

const schema = z.object({ name: requireText(), body: smsBodySchema });

export function SmsTemplateFormScreen({ route }: RouteProps<'SmsTemplateForm'>) {
  const template = route.params?.template;
  const event = template?.event ?? 'custom';
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = template ? getTemplateName(template) : t('messaging.templates.new');
  const form = useZodForm(schema, { name: template ? title : '', body: template?.body ?? '' });
  const creation = useCreateSmsTemplate();
  const update = useUpdateSmsTemplate();
  const deletion = useDeleteSmsTemplate();
  const [isDeleting, setIsDeleting] = useState(false);

  async function saveTemplate({ name, body }: z.output<typeof schema>) {
    if (template) {
      await update.mutateAsync({
        params: { path: { template_id: template.id } },
        body: { name: event === 'custom' ? name : null, body },
      });
    } else {
      await creation.mutateAsync({ body: { name, body } });
    }
    showToast(t('messaging.templates.saved'));
    navigation.goBack();
  }

  async function deleteTemplate(templateId: string) {
    form.reset();
    await deletion.mutateAsync({ params: { path: { template_id: templateId } } });
    showToast(t('messaging.templates.deleted'));
    navigation.goBack();
  }

  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('messaging.templates.delete'),
    onPress: () => setIsDeleting(true),
  } as const;

  return (
    <FormScreen
      title={title}
      headerAction={template?.event === 'custom' ? deleteAction : undefined}
      form={form}
      onSubmit={saveTemplate}
    >
      {event === 'custom' ? (
        <TextField control={form.control} name="name" label={t('messaging.templates.name')} />
      ) : (
        <Notice message={t(`messaging.templates.sentWhen.${event}`)} />
      )}
      <SmsBodyField
        control={form.control}
        name="body"
        renderPreview={body => <ExampleSmsPreview body={body} />}
      />
      {template && isDeleting && (
        <ConfirmationSheet
          isDestructive
          title={t('messaging.templates.deleteTitle')}
          subtitle={title}
          message={t('messaging.templates.deleteMessage')}
          confirmLabel={t('messaging.templates.delete')}
          onConfirm={() => deleteTemplate(template.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
