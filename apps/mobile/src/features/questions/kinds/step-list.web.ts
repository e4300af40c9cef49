// The nested list shares one gesture between two views, and in a browser it then never drags.
export { default as StepList } from 'react-native-reorderable-list';

export const StepListScroller = undefined;
