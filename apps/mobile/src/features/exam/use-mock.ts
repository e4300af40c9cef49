import { type Language, type MockSession, type Question } from '@certprep/core';
import { useLocalSearchParams } from 'expo-router';
import { collections, useCollection } from '@/store';

export interface OpenMock {
  mock: MockSession;
  questions: Question[];
  index: number;
  language?: Language;
}

/** The mock that the route names. */
export function useMock(): OpenMock | 'loading' | 'missing' {
  const { trackId, mockId } = useLocalSearchParams<{ trackId: string; mockId: string }>();
  const mocks = useCollection(collections.mocks(trackId));
  const sitting = useCollection(collections.sitting(mockId));
  if (!mocks || !sitting) return 'loading';
  const mock = mocks[mockId];
  const { questions, index = 0, language } = sitting;
  return mock && questions ? { mock, questions, index, language } : 'missing';
}
