import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { formatMoney, isZero, toAmountInput } from '@/lib/money';
import { allowEmpty, nonNegativeAmountSchema, noteSchema } from '@/lib/validation';
import { AmountField, Card, FormSheet, KeyValue, showToast, TextField, useZodForm } from '@/ui';
import { useSetCreditLimit } from '../api';

const schema = z.object({ creditLimit: nonNegativeAmountSchema, reason: allowEmpty(noteSchema) });

interface CreditLimitSheetProps {
  client: Schemas['ClientDetail'];
  onClose: () => void;
}

export function CreditLimitSheet({ client, onClose }: CreditLimitSheetProps) {
  const { t } = useTranslation();
  const limitChange = useSetCreditLimit();
  const form = useZodForm(schema, {
    creditLimit: isZero(client.creditLimit) ? '' : toAmountInput(client.creditLimit),
    reason: '',
  });

  async function setCreditLimit(body: z.output<typeof schema>) {
    await limitChange.mutateAsync({ params: { path: { client_id: client.id } }, body });
    showToast(t('clients.limit.changed', { amount: body.creditLimit }));
    onClose();
  }

  return (
    <FormSheet
      title={t('clients.limit.adjust')}
      subtitle={client.fullName}
      form={form}
      submitLabel={({ creditLimit }) =>
        creditLimit ? t('clients.limit.confirm', { amount: creditLimit }) : t('common.save')
      }
      onSubmit={setCreditLimit}
      onClose={onClose}
    >
      <Card isInset>
        <KeyValue label={t('clients.limit.current')} value={formatMoney(client.creditLimit)} />
      </Card>
      <AmountField
        selectTextOnFocus
        control={form.control}
        name="creditLimit"
        label={t('clients.limit.new')}
        hint={t('clients.limit.hint')}
      />
      <TextField isOptional control={form.control} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
