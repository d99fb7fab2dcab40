declare const process: {env: Record<string, string | undefined>};
declare module '*.css';
declare module '*.html' {
  const asset: number;
  export default asset;
}
