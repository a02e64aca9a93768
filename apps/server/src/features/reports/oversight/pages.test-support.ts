export async function everyItem(person, endpoint, query, cursor?) {
  const { items, nextCursor } = await person.call(endpoint, { query: { ...query, cursor } });
  return nextCursor ? [...items, ...(await everyItem(person, endpoint, query, nextCursor))] : items;
}
