import { expect, test } from 'vitest';
import { foldText, localize } from './text.ts';

test('acceptance 10: English stands in for missing French, and says so', () => {
  expect(localize({ en: 'Hook' }, 'fr')).toEqual({ value: 'Hook', isFallback: true });
  expect(localize({ en: 'Hook', fr: ' ' }, 'fr')).toEqual({ value: 'Hook', isFallback: true });
  expect(localize({ en: 'Hook', fr: 'Astuce' }, 'fr')).toEqual({ value: 'Astuce', isFallback: false });
  expect(localize({ en: 'Hook' }, 'en').isFallback).toBe(false);
});

test('folding forgets case, accents, ligatures and odd spaces, and keeps punctuation', () => {
  expect(foldText(' NŒUD\u00a0 d’Accès-1. ')).toBe("noeud d'acces-1.");
});
