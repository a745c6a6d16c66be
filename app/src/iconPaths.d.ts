/** Made by iconPaths.js when the bundler starts. */
declare module 'icon-paths' {
  const paths: Record<string, string | undefined>;
  export default paths;
}
