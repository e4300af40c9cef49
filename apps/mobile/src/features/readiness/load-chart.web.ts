/** The chart engine is large, so it loads when a chart first shows. It needs WebGL. */
export async function loadChart() {
  if (!document.createElement('canvas').getContext('webgl2')) throw new Error('Charts need WebGL');
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' });
  return import('./chart-canvas');
}
