import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import {
  Button,
  FloatingActions,
  MenuRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  StateBadge,
} from '@/ui';
import { useExpenseCategories } from '../api';
import { CategorySheet } from '../components/CategorySheet';

export function ExpenseCategoriesScreen() {
  const { t } = useTranslation();
  const query = useExpenseCategories();
  const [sheet, setSheet] = useState<{ category?: Schemas['ExpenseCategorySummary'] }>();
  return (
    <Screen title={t('finance.categories.title')}>
      <ScrollBody>
        <Notice tone="muted" message={t('finance.categories.hint')} />
        <QueryView query={query}>
          {categories => (
            <RowGroup>
              {categories.map(category => (
                <MenuRow
                  key={category.id}
                  icon="tag-outline"
                  tone={category.active ? 'primary' : 'muted'}
                  label={category.name}
                  accessory={!category.active && <StateBadge state="inactive" />}
                  onPress={() => setSheet({ category })}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </ScrollBody>
      <FloatingActions>
        <Button icon="plus" label={t('finance.categories.add')} onPress={() => setSheet({})} />
      </FloatingActions>
      {sheet && <CategorySheet category={sheet.category} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
