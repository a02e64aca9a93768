import { compilePublished, type CompiledForm } from '@safety/domain';
import type { OrgContext } from '../../core/context';
import { readTemplate } from './queries';

const MAX_CACHED = 500;

interface PublishedForm {
  title: string;
  form: CompiledForm;
}

// A published version never changes, so an entry cannot go stale in any process.
const cache = new Map<string, PublishedForm>();

/** A template version of this organization, compiled. */
export async function publishedForm(
  context: OrgContext,
  id: string,
  version: number,
): Promise<PublishedForm | undefined> {
  const key = `${context.orgId} ${id} ${version}`;
  const cached = cache.get(key);
  if (cached) return cached;

  const template = await readTemplate(context, id, version);
  if (!template) return undefined;
  const published = { title: template.title, form: compilePublished(template.fields) };
  const [oldest] = cache.keys();
  if (oldest && cache.size >= MAX_CACHED) cache.delete(oldest);
  cache.set(key, published);
  return published;
}
