import {linkKind} from '@town-guide/core/links/linkKind';
import {useImperativeHandle, useRef} from 'react';
import {WebView} from 'react-native-webview';
import type {ShouldStartLoadRequest} from 'react-native-webview/lib/WebViewTypes';
import {useHandoff} from '../../parts/handoff/useHandoff';
import type {PageViewProps} from './types';

// The library hands whatever this list lacks to other apps, so everything must reach `mayLoad`.
const EVERYTHING = ['*'];

export function PageView({url, ref, onMoved, onFailed}: PageViewProps) {
  const {openLink} = useHandoff();
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    goBack: () => view.current?.goBack(),
    reload: () => view.current?.reload(),
  }));

  function mayLoad(request: ShouldStartLoadRequest) {
    const kind = linkKind(request.url);
    // Android does not say which frame asks. Where iOS does, a frame within the page may not start a call.
    const isInnerFrame = request.isTopFrame === false;
    if (kind === 'contact' && !isInnerFrame) {
      void openLink(request.url);
    }
    return (
      kind === 'page' || (isInnerFrame && request.url.startsWith('about:'))
    );
  }

  return (
    <WebView
      ref={view}
      source={{uri: url}}
      originWhitelist={EVERYTHING}
      onShouldStartLoadWithRequest={mayLoad}
      // Links for a new window open here, and so pass the same check.
      setSupportMultipleWindows={false}
      onNavigationStateChange={onMoved}
      onError={onFailed}
      onRenderProcessGone={onFailed}
      onContentProcessDidTerminate={onFailed}
      mediaCapturePermissionGrantType="deny"
      startInLoadingState
    />
  );
}
