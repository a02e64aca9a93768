import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { Button } from '../../../ui';
import { useExport } from './export-dialog';
import { EXPORTS, type ExportKind, type FiltersOf } from './kinds';
import { useStrings } from './strings';

export function ExportButton({ kind, filters }: { kind: ExportKind; filters: object }): ReactNode {
  const t = useStrings();
  const start = useExport();
  const { role } = useMe();
  if (!EXPORTS[kind].access.roles.includes(role)) return null;
  return (
    <Button
      variant="quiet"
      label={t('export')}
      icon={Download}
      onPress={() => start({ kind, filters, scope: 'listed' })}
    />
  );
}

/** What `screens/` hands to a list screen as its `accessory`. */
export function exportAction<Kind extends ExportKind>(
  kind: Kind,
): (filters: FiltersOf<Kind>) => ReactNode {
  return (filters) => <ExportButton kind={kind} filters={filters} />;
}
