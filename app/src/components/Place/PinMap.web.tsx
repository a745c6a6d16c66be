/** Mapbox's React Native library draws no lines in a browser, so the web app always has the outline. */
export { default } from './OutlineMap';
