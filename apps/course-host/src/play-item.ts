import type { CourseLaunch } from '@safety/contract';
import { COURSE_FRAME } from '@safety/domain';
import { tellApp } from './app-link';
import { createRuntime } from './runtime';

/** Many courses never call Commit, so a value is saved this long after it is set. */
const SAVE_DELAY_MS = 400;
const UNLOAD_PATIENCE_MS = 2000;

/** Shows one item with its SCORM API, and answers a function that closes it. */
export function playItem(
  url: string,
  launch: CourseLaunch,
  onLoaded: () => void,
): () => Promise<void> {
  const { launchId, item } = launch;
  let timer: number | undefined;
  let lastSent = '';
  let closing = false;

  function save(): void {
    clearTimeout(timer);
    timer = undefined;
    const report = runtime.report();
    const text = JSON.stringify(report);
    if (text !== lastSent) tellApp({ type: 'save', launchId, ...report });
    lastSent = text;
  }

  const runtime = createRuntime(launch, {
    onChange: () => (timer ??= window.setTimeout(save, SAVE_DELAY_MS)),
    // After the course's turn, since some commit after each of a hundred values.
    onCommit: () => queueMicrotask(save),
    onNavigate(request) {
      // What a course asks for as it unloads must not override where the learner chose to go.
      if (!closing) queueMicrotask(() => tellApp({ type: 'navigate', launchId, request }));
    },
  });
  Object.assign(window, { [runtime.name]: runtime.api });

  const frame = Object.assign(document.createElement('iframe'), COURSE_FRAME, {
    title: item.title,
    src: url,
  });
  frame.addEventListener('load', onLoaded);
  // The first save marks the item as opened, which is all that an asset needs.
  frame.onload = save;
  document.body.append(frame);
  // A phone may end the app once it is out of sight.
  document.onvisibilitychange = () => timer !== undefined && save();

  return async () => {
    closing = true;
    // Blanking the frame runs the course's unload handlers while its API is still there.
    await new Promise((resolve) => {
      frame.onload = resolve;
      setTimeout(resolve, UNLOAD_PATIENCE_MS);
      frame.contentWindow?.location.replace('about:blank');
    });
    frame.remove();
    runtime.finishForCourse();
    if (timer !== undefined) save();
  };
}
