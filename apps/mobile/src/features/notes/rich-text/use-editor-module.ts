import { useCallback, useEffect, useState, type ComponentType } from 'react';
import type { LoadState } from '../../../ui';
import type { RichTextEditorProps } from './rich-text-editor.types';

interface EditorModule {
  RichTextEditor: ComponentType<RichTextEditorProps>;
}

let loadedModule: EditorModule | undefined;

async function loadEditorModule(): Promise<EditorModule> {
  return (loadedModule ??= await import('./rich-text-editor'));
}

/** Loads the editor's bundle on first use. Unlike with `React.lazy`, a failed download can be retried. */
export function useEditorModule(): LoadState<EditorModule> {
  const [state, setState] = useState<{ data?: EditorModule; error?: unknown }>({ data: loadedModule });
  const refetch = useCallback(() => {
    loadEditorModule().then(
      (data) => setState({ data }),
      () => setState({ error: { code: 'editor_unavailable' } }),
    );
  }, []);
  useEffect(refetch, [refetch]);
  return { ...state, refetch };
}
