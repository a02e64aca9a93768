import type { QualificationKind } from '@safety/domain';
import { useNamedRows } from '../../../core/named-rows';
import { compareNames } from '../../../ui';
import type { Option } from '../../../ui/inputs/option-list';
import { useCertificateTypes } from '../../certificates';
import { useDocuments } from '../../documents';
import { folders } from '../../folders';
import { useCourses } from '../../training';

/** What can be required, by name. Undefined while it is read. */
export function useTargets(kind: QualificationKind): Option<string>[] | undefined {
  const filed = useNamedRows(folders);
  const options = {
    certificate: useCertificateTypes()
      ?.all.filter(({ retired }) => !retired)
      .map(({ id, name, topic }) => ({ value: id, label: name, detail: topic ?? undefined })),
    course: useCourses()
      ?.filter(({ retired }) => !retired)
      .map(({ id, title, topic }) => ({ value: id, label: title, detail: topic })),
    procedure: useDocuments()?.map(({ id, title, folderId }) => ({
      value: id,
      label: title,
      detail: filed?.get(folderId)?.name,
    })),
  };
  return options[kind]?.sort((a, b) => compareNames(a.label, b.label));
}
