import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useStores';
import type { Settings } from '../../types/settings';

const ORDERS: { order: Settings['librarySort']; title: string }[] = [
  { order: 'recent', title: 'Recently opened' },
  { order: 'added', title: 'Recently added' },
  { order: 'title', title: 'Title' },
  { order: 'author', title: 'Author' },
];

export function SortSheet({ onClose }: { onClose(): void }): ReactElement {
  const { settings } = useServices();
  const current = useSettings((state) => state.librarySort);
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <RowGroup>
        {ORDERS.map(({ order, title }) => (
          <ChoiceRow
            key={order}
            title={title}
            chosen={order === current}
            onPress={() => {
              settings.setState({ librarySort: order });
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
