import type { PathConfig } from '@react-navigation/native';

/** A web address for each screen. A param that is not in the path goes in the query, as text unless it has a `parse`. */
export type Paths<Params> = Record<keyof Params, string | Pick<PathConfig<object>, 'path' | 'parse' | 'stringify'>>;
