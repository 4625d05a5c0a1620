import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { FormScreen, Notice, showToast, SwitchField, useZodForm } from '@/ui';
import { useCreateLoanProduct, useUpdateLoanProduct } from '../api';
import { LimitFields, PenaltyFields, PriceFields } from '../components/productFields';
import { NEW_PRODUCT_VALUES, productSchema, toFormValues } from '../productSchema';

export function LoanProductFormScreen({ route }: RouteProps<'LoanProductForm'>) {
  const product = route.params?.product;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useZodForm(productSchema, product ? toFormValues(product) : NEW_PRODUCT_VALUES);
  const creation = useCreateLoanProduct();
  const update = useUpdateLoanProduct();

  async function saveProduct(body: Schemas['LoanProductInput']) {
    await (product
      ? update.mutateAsync({ params: { path: { product_id: product.id } }, body })
      : creation.mutateAsync({ body }));
    showToast(t('products.saved', { name: body.name }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(product ? 'products.editTitle' : 'products.newTitle')}
      form={form}
      onSubmit={saveProduct}
    >
      {product && <Notice message={t('products.form.editNotice')} />}
      <PriceFields control={form.control} />
      <LimitFields control={form.control} />
      <PenaltyFields control={form.control} />
      {product && (
        <SwitchField
          control={form.control}
          name="active"
          label={t('products.form.active')}
          hint={t('products.form.activeHint')}
        />
      )}
    </FormScreen>
  );
}
