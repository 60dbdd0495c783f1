import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { hardware } from '../hardware';

/** The app's only web view is the signature library's page; this answers as that page does. */
export function WebView({ ref, onMessage, source }) {
  useImperativeHandle(ref, () => ({
    injectJavaScript(script) {
      if (script.startsWith('clearSignature')) hardware.signature = null;
      if (script.startsWith('getData')) {
        onMessage({ nativeEvent: { data: JSON.stringify(hardware.signature?.strokes ?? []) } });
      }
      if (!script.startsWith('readSignature')) return;
      const picture = hardware.signature?.picture.toString('base64');
      onMessage({ nativeEvent: { data: picture ? `data:image/png;base64,${picture}` : 'EMPTY' } });
    },
  }));
  return <View testID="web-view" source={source} />;
}
