// The Latin letters alone, at a sixth of the download. The browser supplies any others.
export { default as display } from "@fontsource/fraunces/files/fraunces-latin-600-normal.woff2";
export { default as body } from "@fontsource/inter/files/inter-latin-400-normal.woff2";
export { default as strong } from "@fontsource/inter/files/inter-latin-600-normal.woff2";
