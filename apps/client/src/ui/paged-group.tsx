import type { ReactElement } from 'react';
import { Button } from './button';
import { Group } from './layout';
import type { PagedQuery } from './paged-list';
import { QueryView } from './states';
import { Text } from './text';

/** A paged list inside a screen that scrolls. Each row needs a key. */
export function PagedGroup<Item>({
  query,
  row,
  empty,
  more = 'Show earlier',
}: {
  query: PagedQuery<Item>;
  row(item: Item): ReactElement;
  empty: string;
  more?: string;
}): ReactElement {
  return (
    <QueryView query={query}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0) return <Text tone="muted">{empty}</Text>;
        return (
          <>
            <Group>{items.map(row)}</Group>
            {query.hasNextPage && <Button kind="quiet" label={more} onPress={query.fetchNextPage} />}
          </>
        );
      }}
    </QueryView>
  );
}
