import { parseJson } from '@safety/sync';
import { useRef, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

export interface CourseFrameProps {
  /** The host page. */
  url: string;
  label: string;
  /** Called only for messages from the host page's origin. */
  onMessage: (message: unknown, reply: (message: object) => void) => void;
  onError: () => void;
}

/** Any other address, such as one of this app's own, would let a course steer the phone. */
const LOADABLE = /^(https?|about|blob|data):/;
const OPENABLE = /^(https?|mailto|tel):/;

function handToSystem(url: string): false {
  if (OPENABLE.test(url)) Linking.openURL(url).catch(() => undefined);
  return false;
}

export function CourseFrame({ url, label, onMessage, onError }: CourseFrameProps): ReactNode {
  const view = useRef<WebView>(null);

  function receive({ nativeEvent }: WebViewMessageEvent): void {
    // iOS gives the sender's address, and Android only its origin.
    if (!`${nativeEvent.url}/`.startsWith(`${new URL(url).origin}/`)) return;
    onMessage(parseJson(nativeEvent.data), (reply) =>
      view.current?.postMessage(JSON.stringify(reply)),
    );
  }

  return (
    <WebView
      ref={view}
      aria-label={label}
      source={{ uri: url }}
      // What the list turns away would be handed to the system, so everything is judged below instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        LOADABLE.test(request.url) || handToSystem(request.url)
      }
      onOpenWindow={({ nativeEvent }) => void handToSystem(nativeEvent.targetUrl)}
      allowFileAccess={false}
      allowFileAccessFromFileURLs={false}
      allowUniversalAccessFromFileURLs={false}
      mediaCapturePermissionGrantType="deny"
      mediaPlaybackRequiresUserAction={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      onMessage={receive}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
