// A module runs at its first use. New Round's schemas are slow to build, so they are built now, while nobody waits.
import '@golf/core/schemas/roundInput';
import WelcomeScreen from './account/WelcomeScreen';
import { accountScreens } from './account';
import { activityScreens } from './activity';
import { courseScreens } from './course';
import { mediaScreens } from './media';
import { playerScreens } from './player';
import { roundScreens } from './round';
import { tripScreens } from './trip';

/** Everything outside the entry bundle. It is one chunk, since Metro loads whatever two chunks share at start. */
export const lazyScreens = {
  Welcome: WelcomeScreen,
  ...accountScreens,
  ...activityScreens,
  ...courseScreens,
  ...mediaScreens,
  ...playerScreens,
  ...roundScreens,
  ...tripScreens,
};
