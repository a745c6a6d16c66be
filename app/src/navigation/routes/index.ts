import { accountPaths } from './account';
import { activityPaths } from './activity';
import { coursePaths } from './course';
import { mediaPaths } from './media';
import { playerPaths } from './player';
import { roundPaths } from './round';
import { tripPaths } from './trip';

/** The web address of every screen that loads on demand. Paths are singular, as the API's are plural. */
export const lazyPaths = {
  ...accountPaths,
  ...activityPaths,
  ...coursePaths,
  ...mediaPaths,
  ...playerPaths,
  ...roundPaths,
  ...tripPaths,
};
