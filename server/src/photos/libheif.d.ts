// The package has types for its C functions, but not at the path that loads them.
declare module "libheif-js/wasm-bundle.js" {
  import type { MainModule } from "libheif-js/libheif-wasm/libheif";

  const libheif: MainModule;
  export default libheif;
}
