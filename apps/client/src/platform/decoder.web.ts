import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera's decoder would otherwise fetch its WebAssembly from a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
}
