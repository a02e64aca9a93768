import { COURSE_FRAME } from '@safety/domain';
import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import type { CourseFrameProps } from './course-frame';

export function CourseFrame({ url, label, onMessage }: CourseFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);

  const receive = useEffectEvent(({ source, origin, data }: MessageEvent<unknown>) => {
    const host = frame.current?.contentWindow;
    if (!host || source !== host || origin !== new URL(url).origin) return;
    onMessage(data, (reply) => host.postMessage(reply, origin));
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent): void => receive(event);
    addEventListener('message', listener);
    return () => removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      {...COURSE_FRAME}
      ref={frame}
      src={url}
      title={label}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
