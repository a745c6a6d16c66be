import type { Page } from '@golf/core/schemas/common';
import type { Credit } from '@golf/core/schemas/place';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import Credits from '@/components/Place/Credits';
import { api } from '@/services/api/client';

/** Where this server's catalogue came from. */
export default function CourseCredits(): ReactElement {
  const { data } = useQuery({
    queryKey: ['courses', 'credits'],
    queryFn: async ({ signal }) => (await api.get<Page<Credit>>('/courses/credits', { signal })).data.items,
    meta: { offline: true },
  });
  return <Credits credits={data} />;
}
