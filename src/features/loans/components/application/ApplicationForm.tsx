import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Schemas } from '@/api/types';
import {
  describeAmountRange,
  describeRate,
  describeTermRange,
} from '@/features/products/descriptions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  AmountField,
  ChipOptions,
  Field,
  FormScreen,
  Row,
  showToast,
  TextField,
  useZodForm,
} from '@/ui';
import { useApplyForLoan, useCreditProfile } from '../../api';
import { buildApplicationSchema, type ApplicationSchema } from '../../applicationSchema';
import { ApplicantCard } from './ApplicantCard';
import { LivePreview } from './LivePreview';

type Product = Schemas['LoanProductDetail'];

interface ApplicationFormProps {
  clientId: string;
  products: Product[];
  defaultProduct: Product;
  onChangeClient: () => void;
}

export function ApplicationForm(props: ApplicationFormProps) {
  const { clientId, products, defaultProduct, onChangeClient } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [productId, setProductId] = useState(defaultProduct.id);
  const product = products.find(item => item.id === productId) ?? defaultProduct;
  const availableLimit = useCreditProfile(clientId).data?.availableLimit;
  const schema = useMemo(
    () => buildApplicationSchema(product, availableLimit),
    [product, availableLimit],
  );
  const form = useZodForm(schema, { principal: '', termCount: '', purpose: '' });
  const application = useApplyForLoan();

  async function applyForLoan(values: z.output<ApplicationSchema>) {
    const loan = await application.mutateAsync({
      body: { ...values, clientId, productId: product.id },
    });
    showToast(t('loans.application.submitted', { accountNo: loan.accountNo }));
    navigation.replace('Loan', { loanId: loan.id });
  }

  return (
    <FormScreen
      title={t('loans.application.title')}
      form={form}
      submitLabel={t('loans.application.submit')}
      onSubmit={applyForLoan}
    >
      <ApplicantCard clientId={clientId} onChange={onChangeClient} />
      <Field label={t('loans.application.product')} hint={describeRate(product)}>
        <Row
          wraps
          role="radiogroup"
          aria-label={t('loans.application.product')}
          gap="sm"
          style={{ rowGap: 0 }}
        >
          <ChipOptions
            options={products.map(item => ({ value: item.id, label: item.name }))}
            value={product.id}
            onChange={setProductId}
          />
        </Row>
      </Field>
      <TextField
        control={form.control}
        name="purpose"
        label={t('loans.application.purpose')}
        placeholder={t('loans.application.purposeExample')}
      />
      <AmountField
        control={form.control}
        name="principal"
        label={t('common.amount')}
        hint={describeAmountRange(product)}
        inputMode="numeric"
      />
      <TextField
        control={form.control}
        name="termCount"
        label={t('products.labels.term')}
        suffix={t(`loans.application.termUnit.${product.period}`)}
        hint={describeTermRange(product)}
        inputMode="numeric"
      />
      <LivePreview form={form} schema={schema} product={product} />
    </FormScreen>
  );
}
