import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { requireText } from '@/lib/validation';
import { FormSheet, showToast, SwitchField, TextField, useZodForm } from '@/ui';
import { useCreateExpenseCategory, useUpdateExpenseCategory } from '../api';

const schema = z.object({ name: requireText(), active: z.boolean() });

interface CategorySheetProps {
  /** Undefined adds a category. */
  category?: Schemas['ExpenseCategorySummary'];
  onClose: () => void;
}

export function CategorySheet({ category, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const createCategory = useCreateExpenseCategory();
  const updateCategory = useUpdateExpenseCategory();
  const form = useZodForm(schema, { name: category?.name ?? '', active: category?.active ?? true });

  async function saveCategory(body: z.output<typeof schema>) {
    if (category) {
      await updateCategory.mutateAsync({ params: { path: { category_id: category.id } }, body });
    } else {
      await createCategory.mutateAsync({ body: { name: body.name } });
    }
    showToast(t('common.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t(category ? 'finance.categories.edit' : 'finance.categories.add')}
      form={form}
      onSubmit={saveCategory}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('finance.categories.name')} />
      {category && (
        <SwitchField
          control={form.control}
          name="active"
          label={t('states.active')}
          hint={t('finance.categories.activeHint')}
        />
      )}
    </FormSheet>
  );
}
