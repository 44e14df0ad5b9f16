declare module '*.wav' {
  /** An asset id under Metro, a URL under webpack. */
  const source: number | string;
  export default source;
}
