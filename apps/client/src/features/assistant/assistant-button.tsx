import type { FormTemplate } from '@safety/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useSync } from '../../core';
import { Button, Row, useOverlays } from '../../ui';
import type { FormState } from '../templates';
import { AssistantPanel } from './assistant-panel';
import { Consultation } from './consultation';
import type { DescriptionKeeper } from './question';
import { LanguageContext, panelLanguage, useStrings } from './strings';

interface Props {
  state: FormState;
  keeper: DescriptionKeeper & { template: FormTemplate };
}

export function AssistantButton({ state, keeper }: Props): ReactNode {
  const t = useStrings();
  const { call } = useSync();
  const { ask } = useOverlays();
  const [consultation] = useState(() => new Consultation(call, keeper.template, state));

  function open(): void {
    void ask((close) => (
      <LanguageContext value={panelLanguage(keeper.template.language)}>
        <AssistantPanel consultation={consultation} keeper={keeper} close={() => close()} />
      </LanguageContext>
    ));
  }

  return (
    <Row>
      <Button label={t('assistant')} icon={Sparkles} onPress={open} />
    </Row>
  );
}
