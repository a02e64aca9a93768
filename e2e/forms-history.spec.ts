import { PAGE_SIZE, SUBMISSIONS_ON_DEVICE } from '@safety/contract';
import { publishTemplate, submit } from '@safety/testing/forms';
import { goTo, link, text } from './support/steps';
import { expect, test } from './support/test';

test('Load more goes on past the submissions that the device holds', async ({ org, openAs }) => {
  const oldest = await publishTemplate(org.admin, { title: 'First toolbox talk' });
  await submit(org.worker, oldest, { notes: 'Long ago' }, { submittedAt: '2020-01-01T10:00:00Z' });
  const template = await publishTemplate(org.admin);
  await Promise.all(
    Array.from({ length: SUBMISSIONS_ON_DEVICE }, () => submit(org.worker, template)),
  );
  const page = await openAs(org.worker);
  await goTo(page, 'Submissions');
  for (let shown = PAGE_SIZE; shown <= SUBMISSIONS_ON_DEVICE; shown += PAGE_SIZE) {
    await text(page, 'Load more').click();
  }
  await link(page, oldest.title).click();
  await expect(text(page, 'Long ago')).toBeVisible();
});
