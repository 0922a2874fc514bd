import { KEPT_PAGES, PAGE_SIZE } from '@configs/lists';
import { openShelf } from './shelfPager';

const SIZE = 20_000;
const catalogueOf = () => ({
  size: async () => SIZE,
  page: jest.fn(async (_, offset, limit) =>
    Array.from({ length: limit }, (__, step) => ({ key: offset + step })),
  ),
});

test('a page is read once, and only the pages last used are kept', async () => {
  const catalogue = catalogueOf();
  const pager = await openShelf(catalogue, {});
  expect(pager.peek(3)).toEqual({ key: 3 });

  for (let index = 0; index < SIZE; index += 7)
    expect(await pager.load(index)).toEqual({ key: index });
  expect(catalogue.page).toHaveBeenCalledTimes(Math.ceil(SIZE / PAGE_SIZE));
  const held = Array.from({ length: SIZE }, (_, index) => pager.peek(index)).filter(Boolean);
  expect(held.length).toBeLessThanOrEqual(KEPT_PAGES * PAGE_SIZE);
});

test('a page that failed is read again', async () => {
  const catalogue = catalogueOf();
  const pager = await openShelf(catalogue, {});
  catalogue.page.mockRejectedValueOnce(new Error('busy'));
  await expect(pager.load(500)).rejects.toThrow('busy');
  expect(await pager.load(500)).toEqual({ key: 500 });
});
