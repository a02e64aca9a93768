import { requestSignatures } from '@safety/contract';
import { useApiWrite, useForm } from '../../../core';
import { FormScreen } from '../../../core/form-screen';
import { Text, useLeave, useOverlays } from '../../../ui';
import { PeopleAndTeams } from '../../people';
import { detailsHref } from '../addresses';
import { withDocument } from '../with-document';
import { useManageStrings } from './strings';

export const AskScreen = withDocument(function Ask({ document: { id, title, revision } }) {
  const t = useManageStrings();
  const write = useApiWrite();
  const leave = useLeave(detailsHref(id));
  const { toast } = useOverlays();
  const form = useForm({
    schema: requestSignatures.body,
    initial: { teamIds: [] as string[], userIds: [] as string[] },
    async save(body) {
      await write(requestSignatures, { params: { id }, body });
      toast(t('asked'));
      leave();
    },
  });

  return (
    <FormScreen
      title={t('askTitle')}
      subtitle={t('askSubtitle', { title, revision })}
      parent={detailsHref(id)}
      form={form}
      submitLabel={t('ask')}
    >
      <Text color="muted">{t('askMessage')}</Text>
      <PeopleAndTeams
        people={form.field('userIds')}
        teams={form.field('teamIds')}
        teamsHint={t('teamsHint')}
      />
    </FormScreen>
  );
});
