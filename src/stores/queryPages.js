// The data of a paged query is `{pages}`, and each page is `{items, nextCursor}`.

export function hasNextPage({ pages }) {
  return Boolean(pages?.at(-1).nextCursor);
}

export function listPageItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** A row that was edited between two page requests can be on both pages; the later one is kept. */
export function mergePages(data) {
  const itemsById = new Map();
  for (const item of listPageItems(data)) {
    itemsById.delete(item.id);
    itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** `data` with `update(items)` as the rows of each page; `data` itself when no row changes. */
export function updatePages(data, update) {
  const pages = data.pages.map((page, pageIndex) => {
    const items = update(page.items, pageIndex);
    const isUnchanged =
      items.length === page.items.length &&
      items.every((item, index) => item === page.items[index]);
    return isUnchanged ? page : { ...page, items };
  });
  return pages.every((page, index) => page === data.pages[index]) ? data : { pages };
}

export async function appendPage(query, http, { pages }) {
  return { pages: [...pages, await query.loadPage(http, pages.at(-1)?.nextCursor)] };
}

/** Loads as many pages as `previousData` has, and at least `query.minPageCount`. */
export async function reloadPages(query, http, previousData) {
  const pageCount = Math.max(previousData?.pages.length ?? 1, query.minPageCount ?? 1);
  let data = await appendPage(query, http, { pages: [] });
  while (data.pages.length < pageCount && hasNextPage(data)) {
    data = await appendPage(query, http, data);
  }
  return data;
}
