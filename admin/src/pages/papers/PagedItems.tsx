import { Pagination } from '@mantine/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';

const PAGE_SIZE = 50;

interface PagedItemsProps<Item> {
  items: Item[];
  children(pageItems: Item[]): ReactNode;
}

/** Shows a loaded list of up to 2,000 questions a page at a time. */
export function PagedItems<Item>({
  items,
  children,
}: PagedItemsProps<Item>): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [selectedPage, setSelectedPage] = useState(1);
  const pageCount = Math.ceil(items.length / PAGE_SIZE);
  const page = Math.min(selectedPage, pageCount);
  return (
    <div ref={containerRef}>
      {children(items.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE))}
      {pageCount > 1 && (
        <Pagination
          mt="md"
          total={pageCount}
          value={page}
          getControlProps={control => ({
            'aria-label': `Go to the ${control} page`,
          })}
          onChange={nextPage => {
            setSelectedPage(nextPage);
            containerRef.current?.scrollIntoView();
          }}
        />
      )}
    </div>
  );
}
