// The part of libheif-js that the app uses. The package has no types for it.
declare module "libheif-js/wasm-bundle" {
  type HeifImage = {
    get_width(): number;
    get_height(): number;
    is_primary(): boolean;
    display(target: ImageData, done: (filled: ImageData | null) => void): void;
    free(): void;
  };

  const libheif: {
    HeifDecoder: new () => { decoder: unknown; decode(file: Uint8Array): HeifImage[] };
    heif_context_free(context: unknown): void;
  };
  export default libheif;
}
