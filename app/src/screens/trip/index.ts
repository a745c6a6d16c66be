import type { TripParams } from '@/navigation/routes/trip';
import type { Screens } from '@/navigation/types';

export const tripScreens: Screens<keyof TripParams | 'Trips'> = {};
