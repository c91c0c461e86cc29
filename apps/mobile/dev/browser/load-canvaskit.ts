declare const CanvasKitInit: () => Promise<unknown>;

/** A script element keeps canvaskit-wasm, which requires Node's `fs`, out of the module graph. */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src: '/canvaskit.js', onload, onerror }));
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
