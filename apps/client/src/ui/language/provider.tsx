import { SECOND } from '@safety/domain';
import type { Language } from '@safety/language';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { currentLocale, deviceLanguage, loadLanguage, setCurrentLanguage } from './current';
import { declarePageLanguage } from './page-language';

export const LanguageContext = createContext<Language>('en');
const AskContext = createContext<(language: Language) => void>(() => undefined);

/** The last language asked for whose words have arrived. */
function useLoaded(wanted: Language, onLoad?: (language: Language) => void): Language | undefined {
  const [loaded, setLoaded] = useState<Language>();
  useEffect(() => {
    let stillWanted = true;
    void loadLanguage(wanted).then(() => {
      if (!stillWanted) return;
      onLoad?.(wanted);
      setLoaded(wanted);
    });
    return () => void (stillWanted = false);
  }, [wanted, onLoad]);
  return loaded;
}

/** Words that are slow to arrive must not keep "I need help" off the screen. */
function useOutOfPatience(waiting: boolean): boolean {
  const [out, setOut] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setOut(true), 2 * SECOND);
    return () => clearTimeout(timer);
  }, [waiting]);
  return out;
}

function adopt(language: Language): void {
  setCurrentLanguage(language);
  declarePageLanguage(currentLocale());
}

/** Shows the app in the device's language, until `useAppLanguage` asks for another. */
export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const [wanted, ask] = useState(deviceLanguage);
  const language = useLoaded(wanted, adopt);
  const outOfPatience = useOutOfPatience(!language);
  if (!language && !outOfPatience) return null;
  return (
    <AskContext value={ask}>
      <LanguageContext value={language ?? 'en'}>{children}</LanguageContext>
    </AskContext>
  );
}

/**
 * Keeps the whole app in this language while the caller is mounted. False until the language is
 * known and its words have first arrived, so that no screen need open in another.
 */
export function useAppLanguage(language: Language | undefined): boolean {
  const ask = use(AskContext);
  const [arrived, setArrived] = useState(false);
  if (use(LanguageContext) === language && !arrived) setArrived(true);
  useEffect(() => {
    ask(language ?? deviceLanguage);
    return () => ask(deviceLanguage);
  }, [ask, language]);
  return useOutOfPatience(!arrived) || arrived;
}

/** Shows one part of the app in a language of its own. */
export function InLanguage({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactNode {
  const loaded = useLoaded(language);
  return loaded ? <LanguageContext value={loaded}>{children}</LanguageContext> : null;
}
