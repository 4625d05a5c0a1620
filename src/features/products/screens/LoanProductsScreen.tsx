import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatCount, formatPercent } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  Card,
  Column,
  Divider,
  FloatingActions,
  IconTile,
  KeyValue,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  StateBadge,
  Text,
} from '@/ui';
import { useLoanProducts } from '../api';
import { NoProductsState } from '../components/NoProductsState';
import {
  describeAmountRange,
  describePenalty,
  describeRate,
  describeTermRange,
} from '../descriptions';

export function LoanProductsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useLoanProducts();
  return (
    <Screen title={t('products.title')}>
      <ScrollBody>
        <QueryView query={query}>
          {products =>
            products.length === 0 ? (
              <NoProductsState />
            ) : (
              products.map(product => <ProductCard key={product.id} product={product} />)
            )
          }
        </QueryView>
      </ScrollBody>
      {!!query.data?.length && (
        <FloatingActions>
          <Button
            icon="plus"
            label={t('products.add')}
            onPress={() => navigation.navigate('LoanProductForm')}
          />
        </FloatingActions>
      )}
    </Screen>
  );
}

function ProductCard({ product }: { product: Schemas['LoanProductDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('LoanProductForm', { product })}>
      <Row>
        <IconTile name="tag-outline" tone={product.active ? 'primary' : 'muted'} />
        <Column isFlexible>
          <Text variant="subheading">{product.name}</Text>
          <Text variant="secondary" color="muted">
            {describeRate(product)}
          </Text>
        </Column>
        <StateBadge state={product.active ? 'active' : 'inactive'} />
      </Row>
      <Divider />
      <Column gap="xs">
        <KeyValue label={t('common.amount')} value={describeAmountRange(product)} />
        <KeyValue label={t('products.labels.term')} value={describeTermRange(product)} />
        <KeyValue label={t('products.labels.fee')} value={formatPercent(product.feePct)} />
        <KeyValue label={t('products.labels.penalty')} value={describePenalty(product)} />
        <KeyValue label={t('products.labels.graceDays')} value={formatCount(product.graceDays)} />
      </Column>
    </Card>
  );
}
