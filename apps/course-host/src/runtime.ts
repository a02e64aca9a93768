import type { CourseLaunch } from '@safety/contract';
import type { ItemReport } from '@safety/domain';
import { DIALECTS } from './dialects';
import { resumeSession } from './session';

/** scorm-again would let a value replace one of these groups, and lose all that is in it. */
const GROUP =
  /^(cmi|adl)$|\.(core|score|objectives|interactions|correct_responses|student_data|(student|learner)_preference|comments_from_(learner|lms)|nav|\d+)$/;
/** A name could also reach its private fields and its methods, or spell an index as "0 ". */
const NOT_AN_ELEMENT = /[^a-z\d_.]|\._(?!children$|count$|version$)/;

/** Some courses log every answer for ever. Past this, the log gives way, so that a save still fits a request. */
const MAX_LOG_CHARACTERS = 200_000;
const isLogged = (name: string): boolean =>
  /^cmi\.(interactions|comments_from_learner)\./.test(name);

interface Listeners {
  onChange: () => void;
  onCommit: () => void;
  onNavigate: (request: string) => void;
}

interface Runtime {
  /** The global under which a course looks for `api`. */
  name: string;
  api: Record<string, (...values: unknown[]) => string>;
  report(): ItemReport;
  /** Ends a session that the course left open, without counting that as its own Finish. */
  finishForCourse(): void;
}

/** The SCORM API for one launch of one item. */
export function createRuntime(
  launch: CourseLaunch,
  { onChange, onCommit, onNavigate }: Listeners,
): Runtime {
  const dialect = DIALECTS[launch.standard];
  let { model, data } = resumeSession(dialect, launch, launch.data);
  let finished = false;
  let request = '_none_';
  let logged = Object.entries(data)
    .filter(([name]) => isLogged(name))
    .join().length;

  function keep(name: string, value: string): void {
    if (name === 'adl.nav.request') request = value;
    if (!name.startsWith('cmi.') || data[name] === value) return;
    if (isLogged(name)) {
      if (logged > MAX_LOG_CHARACTERS) return;
      logged += value.length + (name in data ? -String(data[name]).length : name.length);
    }
    data[name] = value;
    onChange();
  }

  // Courses pass numbers, null or nothing where the standard asks for text.
  const calls: Runtime['api'] = {
    Initialize() {
      // Some courses finish on leaving each of their pages, and begin again on the next.
      if (finished) ({ model, data } = resumeSession(dialect, launch, data));
      finished = false;
      request = '_none_';
      onChange();
      return model.lmsInitialize('');
    },
    GetValue(name) {
      // Reading a 2004 status would otherwise keep the error of the call before.
      model.lastErrorCode = '0';
      const value: unknown = model.lmsGetValue(String(name));
      return typeof value === 'string' ? value : '';
    },
    SetValue(element, given) {
      const [name, value] = [String(element), String(given)];
      const isLeaf = !GROUP.test(name) && !NOT_AN_ELEMENT.test(name);
      const result = model.lmsSetValue(isLeaf ? name : 'cmi.not_an_element', value);
      if (result === 'true') keep(name, value);
      return result;
    },
    Commit() {
      onCommit();
      return model.lmsCommit('');
    },
    [dialect.finishCall]() {
      const wasRunning = model.isInitialized();
      const result = model.lmsFinish('');
      if (wasRunning) {
        finished = true;
        onCommit();
        if (request !== '_none_') onNavigate(request);
      }
      return result;
    },
    GetLastError: () => model.lmsGetLastError(),
    GetErrorString: (code) => model.lmsGetErrorString(String(code)),
    GetDiagnostic: (code) => model.lmsGetDiagnostic(String(code)),
  };

  return {
    name: dialect.apiName,
    api: Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [dialect.callPrefix + name, call]),
    ),
    report: () => ({ data: { ...data }, finished }),
    finishForCourse: () => void (model.isInitialized() && model.lmsFinish('')),
  };
}
