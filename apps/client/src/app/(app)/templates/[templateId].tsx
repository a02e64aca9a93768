import { admins } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { onlyFor } from '../../../core/only-for';
import { BuilderScreen } from '../../../features/templates/builder/builder-screen';
import { NewFormScreen } from '../../../features/templates/builder/new-form-screen';

/** One route for both, because the bundler puts what two routes share into the first download. */
function TemplateRoute(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return templateId === 'new' ? <NewFormScreen /> : <BuilderScreen id={templateId} />;
}

export default onlyFor(admins, TemplateRoute);
