// In the browser version, importing one of these gives its URL.
declare module "*.woff2" {
  const url: string;
  export default url;
}
declare module "*.wasm" {
  const url: string;
  export default url;
}
