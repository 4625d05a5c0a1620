import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { RowGroup } from '../display/Card';
import { Column } from '../primitives/Stack';
import { QueryView } from '../states/QueryView';
import { listItems, type PagedQuery } from './pagedQuery';

interface PagedSectionProps<Item> {
  query: PagedQuery<Item>;
  /** A RecordRow or a MenuRow. */
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A short list inside a ScrollBody or a sheet, such as one loan's payments. */
export function PagedSection<Item extends { id: string }>(props: PagedSectionProps<Item>) {
  const { query, renderItem, empty } = props;
  const { t } = useTranslation();
  const items = listItems(query.data);
  return (
    <QueryView query={query} skeletonRowCount={2}>
      {() =>
        items.length === 0 ? (
          empty
        ) : (
          <Column gap="sm">
            <RowGroup>
              {items.map(item => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
              ))}
            </RowGroup>
            {query.hasNextPage && (
              <Button
                variant="plain"
                label={t('common.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </Column>
        )
      }
    </QueryView>
  );
}
