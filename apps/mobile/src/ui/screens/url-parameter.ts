import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** A change of URL renders the whole navigator, and Safari throws when there are too many. */
const UPDATE_DELAY_MS = 500;

/** Copies typed text to the query parameter `name` of its screen, so that a reload or Back keeps it. Renders nothing. */
export function UrlParameter({ name, value }: { name: string; value: string }): null {
  const navigation = useNavigation<{ setParams: (parameters: Record<string, string | undefined>) => void }>();
  const isCurrent = (useLocalSearchParams()[name] ?? '') === value;
  useEffect(() => {
    if (isCurrent) return;
    const timer = setTimeout(() => navigation.setParams({ [name]: value || undefined }), UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCurrent, navigation, name, value]);
  return null;
}
