// Each test file starts PGlite anew, and ends before optimising its WebAssembly would pay.
export const UNOPTIMISED_WASM = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'];
