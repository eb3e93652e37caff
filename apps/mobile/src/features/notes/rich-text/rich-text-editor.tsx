import {
  CoreEditorActionType,
  PlaceholderBridge,
  RichText,
  TenTapStartKit,
  useEditorBridge,
  type CoreMessages,
} from '@10play/tentap-editor';
import { memo, useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { WebViewMessageEvent } from 'react-native-webview';
import { useColors, useFontScale } from '../../../ui';
import { createEditorCss } from './editor-css';
import { preserveSpaces } from './preserve-spaces';
import type { RichTextEditorProps } from './rich-text-editor.types';
import { BRIDGE_NAMES, createEditorHandle, toFormatState } from './tentap-bridge';

/** `createEditorCss` replaces the bridges' own style sheets, which suit only a light theme. */
const SCHEMA_BRIDGES = TenTapStartKit.filter(({ name }) => BRIDGE_NAMES.includes(name)).map((bridge) =>
  bridge.configureCSS(''),
);

/** The message behind `editor.getHTML()`, which itself retains every result for as long as the app runs. */
const HTML_REQUEST = JSON.stringify({
  type: 'action',
  payload: { type: CoreEditorActionType.GetHTML, payload: { messageId: 'note' } } satisfies CoreMessages,
});

/** One load of TenTap's page. `onReset` asks for a new one when the WebView has lost its document. */
function TenTapPage({
  ref,
  label,
  placeholder,
  getHtml,
  onChange,
  onFormatStateChange,
  onReset,
}: RichTextEditorProps & { onReset: () => void }): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  // Android's WebView applies the system's font scale by itself.
  const css = createEditorCss(colors, Platform.OS === 'android' ? 1 : fontScale);
  const [initialOptions] = useState(() => ({
    initialContent: preserveSpaces(getHtml()),
    bridgeExtensions: [...SCHEMA_BRIDGES, PlaceholderBridge.configureExtension({ placeholder }).configureCSS(css)],
  }));
  const theme = useMemo(() => ({ webview: { backgroundColor: colors.background } }), [colors]);
  // The screen shrinks above the keyboard, so `avoidIosKeyboard` would subtract the keyboard's height twice.
  const editor = useEditorBridge({ ...initialOptions, theme, disableColorHighlight: true });
  useImperativeHandle(ref, () => createEditorHandle(editor), [editor]);

  const lastHtmlRef = useRef<string | null>(null);
  const isEditedRef = useRef(false);
  useEffect(() => {
    if (lastHtmlRef.current !== null) editor.injectCSS(css);
  }, [editor, css]);

  const handleMessage = ({ nativeEvent }: WebViewMessageEvent): void => {
    const message = JSON.parse(nativeEvent.data) as CoreMessages;
    switch (message.type) {
      case CoreEditorActionType.StateUpdate:
        return onFormatStateChange(toFormatState(message.payload));
      case CoreEditorActionType.EditorReady:
        // A reloaded WebView shows `initialContent` again.
        return isEditedRef.current ? onReset() : editor.webviewRef.current?.postMessage(HTML_REQUEST);
      case CoreEditorActionType.ContentUpdate:
        return editor.webviewRef.current?.postMessage(HTML_REQUEST);
      case CoreEditorActionType.SendHTMLToNative: {
        // The first answer is the loaded note as TenTap serializes it, and `setEditable` reports an update too.
        const html = message.payload.content;
        const isEdit = lastHtmlRef.current !== null && html !== lastHtmlRef.current;
        lastHtmlRef.current = html;
        if (!isEdit) return;
        isEditedRef.current = true;
        onChange(() => html);
      }
    }
  };

  return (
    <RichText
      editor={editor}
      aria-label={label}
      exclusivelyUseCustomOnMessage={false}
      onMessage={handleMessage}
      onContentProcessDidTerminate={onReset}
      onRenderProcessGone={onReset}
      // A URL outside `originWhitelist` would be handed to the system; here none leaves the editor's page.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}

/** Memoized, because every render of TenTap serializes the whole note into a script. */
export const RichTextEditor = memo(function RichTextEditor(props: RichTextEditorProps): ReactNode {
  const [resetCount, setResetCount] = useState(0);
  return (
    <TenTapPage key={`${props.revision}:${resetCount}`} {...props} onReset={() => setResetCount(resetCount + 1)} />
  );
});
