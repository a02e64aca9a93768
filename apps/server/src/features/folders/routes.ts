import { fileFolder, findFolderItems, listFolderItems, putFolder } from '@safety/contract';
import { notFound } from '../../core/http/refusals';
import { route, writeRoute } from '../../core/http/route';
import { hasEveryWord, isIn, readItems } from './items';
import { findFolder, saveFiling, saveFolder } from './tree';

export const routes = [
  writeRoute(putFolder, (tx, { params, body }) => saveFolder(tx, params.id, body)),

  writeRoute(fileFolder, (tx, { params, body }) => saveFiling(tx, params.id, body)),

  route(listFolderItems, async (context, { params, query }) => {
    if (!(await findFolder(context, params.id))) throw notFound();
    return readItems(context, isIn(params.id), query.cursor);
  }),

  route(findFolderItems, (context, { query: { search, cursor } }) =>
    readItems(context, search ? hasEveryWord(search) : isIn(null), cursor),
  ),
];
