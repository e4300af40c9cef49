import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { KeyHandlers } from './use-keys';

/** Keyboard shortcuts for the screen in view. They give way to fields, dialogs, and Enter on a button. */
export function useKeys(handlers: KeyHandlers): void {
  const isFocused = useIsFocused();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || event.repeat) return;
    const target = event.target as Element;
    if (target.closest('input, textarea') || document.querySelector('[aria-modal="true"]')) return;
    if (event.key === 'Enter' && target.closest('button, a')) return;
    // French keyboards need Shift for digits, so go by the key's place.
    const key = /^Digit\d$/.test(event.code) ? event.code.slice(-1) : event.key;
    const handler = handlers[key.length === 1 ? key.toLowerCase() : key];
    if (!handler) return;
    event.preventDefault();
    event.stopPropagation();
    handler();
  });
  useEffect(() => {
    if (!isFocused) return;
    const listening = new AbortController();
    document.addEventListener('keydown', (event) => onKeyDown(event), { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [isFocused]);
}
