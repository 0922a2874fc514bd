import type { Catalogue, Item, Shelf } from '@iptv-player/library';
import { KEPT_PAGES, PAGE_SIZE } from '@configs/lists';

/** Random access to a list of any length, holding only the pages last used. */
export interface ShelfPager {
  size: number;
  /** The item, if its page is in memory. */
  peek(index: number): Item | undefined;
  load(index: number): Promise<Item | undefined>;
}

export const openShelf = async (catalogue: Catalogue, shelf: Shelf): Promise<ShelfPager> => {
  const pages = new Map<number, { items?: Item[]; loading: Promise<Item[]> }>();
  const pageOf = (index: number): number => Math.floor(index / PAGE_SIZE);

  const load = async (index: number): Promise<Item | undefined> => {
    const number = pageOf(index);
    const page = pages.get(number) ?? {
      loading: catalogue.page(shelf, number * PAGE_SIZE, PAGE_SIZE),
    };
    pages.delete(number);
    pages.set(number, page);
    const [oldest] = pages.keys();
    if (pages.size > KEPT_PAGES && oldest !== undefined) pages.delete(oldest);
    try {
      page.items = await page.loading;
    } catch (error) {
      pages.delete(number);
      throw error;
    }
    return page.items[index % PAGE_SIZE];
  };

  const [size] = await Promise.all([catalogue.size(shelf), load(0)]);
  return { size, load, peek: index => pages.get(pageOf(index))?.items?.[index % PAGE_SIZE] };
};
