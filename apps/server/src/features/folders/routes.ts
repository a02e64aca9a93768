import { fileFolder, findFolderItems, listFolderItems, putFolder } from '@safety/contract';
import { inTransaction } from '../../core/context';
import { notFound } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { hasEveryWord, isIn, readItems } from './items';
import { findFolder, saveFiling, saveFolder } from './tree';

export const routes = [
  route(putFolder, (context, { params, body }) =>
    inTransaction(context, (tx) => saveFolder(tx, params.id, body)),
  ),

  route(fileFolder, (context, { params, body }) =>
    inTransaction(context, (tx) => saveFiling(tx, params.id, body)),
  ),

  route(listFolderItems, async (context, { params, query }) => {
    if (!(await findFolder(context, params.id))) throw notFound();
    return readItems(context, isIn(params.id), query.cursor);
  }),

  route(findFolderItems, (context, { query: { search, cursor } }) =>
    readItems(context, search ? hasEveryWord(search) : isIn(null), cursor),
  ),
];
