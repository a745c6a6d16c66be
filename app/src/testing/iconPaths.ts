const paths = require('../../iconPaths').iconPaths(true);

/** The icons of a release. Drawing any other, which would be a blank there, fails the test. */
export default new Proxy(paths, {
  get(_, name: string) {
    if (!(name in paths)) throw new Error(`A release has no icon named ${name}`);
    return paths[name];
  },
});
