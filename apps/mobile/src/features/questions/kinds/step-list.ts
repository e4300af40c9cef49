import { NestedReorderableList, ScrollViewContainer } from 'react-native-reorderable-list';
import type { ScreenProps } from '@/ui';

export const StepList = NestedReorderableList;

/** The list scrolls its page through this container, and the two must unmount together. */
export const StepListScroller = ScrollViewContainer as ScreenProps['scroller'];
