import type { CupTeam } from '@golf/core/schemas/trip';
import type { AppColors } from '@/theme/palette';

export function teamColor(colors: AppColors, team: CupTeam): string {
  return team === 0 ? colors.firstTeam : colors.secondTeam;
}
