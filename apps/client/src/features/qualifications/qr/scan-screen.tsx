import { router } from 'expo-router';
import { useIsFocused } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Loading, Screen } from '../../../ui';
import { useGateSite } from './gate-site';
import { ResultScreen } from './result-screen';
import { Scanner } from './scanner';
import { useStrings } from './strings';
import { useCheck } from './use-check';

interface Props {
  /** The address that a code opens, if it is a label on something. */
  labelHrefOf: (code: string) => string | undefined;
}

export function ScanScreen({ labelHrefOf }: Props): ReactNode {
  const t = useStrings();
  const site = useGateSite();
  const { check, start, clear } = useCheck();
  const [lastCode, setLastCode] = useState<string>();

  // A screen that waits for Back stays drawn. It keeps neither the camera nor a result.
  const focused = useIsFocused();
  if (!focused && check) clear();
  if (!focused || !site) {
    return (
      <Screen kind="form" title={t('scan')}>
        {focused && <Loading />}
      </Screen>
    );
  }

  if (check) {
    return (
      <ResultScreen
        key={check.id}
        check={check}
        site={{
          // The two differ if the camera read the code while the list of sites was open.
          siteId: check.siteId,
          onChange(siteId) {
            site.onChange(siteId);
            start(check.code, siteId);
          },
        }}
        onRetry={() => start(check.code, site.siteId)}
        onNext={clear}
      />
    );
  }

  return (
    <Scanner
      site={site}
      lastCode={lastCode}
      onCode={(code) => {
        setLastCode(code);
        const href = labelHrefOf(code);
        if (href) router.push(href);
        else start(code, site.siteId);
      }}
    />
  );
}
