// Rows for the Organization screen.
import Award from 'lucide-react-native/icons/award';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Badge, type RowContent } from '../../../ui';
import { useCertificateTypes } from '../../certificates';
import { useRequirements } from '../data';
import { useStrings } from './strings';

export function useCertificateTypesLink(): RowContent {
  const t = useStrings();
  const count = useCertificateTypes()?.all.filter(({ retired }) => !retired).length;
  return {
    title: t('types'),
    subtitle: count === undefined ? undefined : t(count > 0 ? 'typeCount' : 'none', { count }),
    icon: Award,
    href: '/organization/certificate-types',
  };
}

export function useRequirementsLink(): RowContent {
  const t = useStrings();
  const all = useRequirements();
  const retired = all?.filter((requirement) => requirement.retired).length ?? 0;
  return {
    title: t('title'),
    subtitle: all && (all.length > 0 ? t('count', { count: all.length }) : t('none')),
    icon: ListChecks,
    badges: retired > 0 && (
      <Badge label={t('retiredCount', { count: retired })} icon={TriangleAlert} tone="warning" />
    ),
    href: '/organization/requirements',
  };
}
