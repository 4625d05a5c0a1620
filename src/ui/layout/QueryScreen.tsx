import type { ReactNode } from 'react';
import { QueryView, type QueryState } from '../states/QueryView';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns a FormScreen, which stays mounted if a later refetch fails. */
  children: (data: Data) => ReactNode;
}

/** Shows a loading or error screen until a form's initial values arrive. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  return query.data === undefined ? (
    <Screen title={title}>
      <ScrollBody>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollBody>
    </Screen>
  ) : (
    children(query.data)
  );
}
