import type { FormTemplate } from '@safety/contract';
import { languageOf } from '@safety/language';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useSync } from '../../core';
import { Button, InLanguage, Row, useOverlays } from '../../ui';
import type { FormState } from '../templates';
import { AssistantPanel } from './assistant-panel';
import { Consultation } from './consultation';
import type { DescriptionKeeper } from './question';
import { useStrings } from './strings';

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
      <InLanguage language={languageOf(keeper.template.language) ?? 'en'}>
        <AssistantPanel consultation={consultation} keeper={keeper} close={() => close()} />
      </InLanguage>
    ));
  }

  return (
    <Row>
      <Button label={t('assistant')} icon={Sparkles} onPress={open} />
    </Row>
  );
}
