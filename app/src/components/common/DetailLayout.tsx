import type { ReactElement, ReactNode } from 'react';
import QueryView, { type Loadable } from './QueryView';
import ScreenLayout, { type ScreenLayoutProps } from './ScreenLayout';
import ScrollBody from './ScrollBody';

type Content<Data> =
  { query: Loadable<Data>; children: (data: Data) => ReactNode } | { query?: undefined; children: ReactNode };

type DetailLayoutProps<Data> = Omit<ScreenLayoutProps, 'children'> &
  Content<Data> & {
    /** Leads the page, once there is something to show. */
    hero?: ReactNode;
    onShare?: () => void;
  };

/** A scrolling page about one thing. Given a query, it shows that query's states until the data is there. */
export default function DetailLayout<Data>(props: DetailLayoutProps<Data>): ReactElement {
  const { query, children, hero, onShare, actions = [], ...screen } = props;
  const share = onShare && { icon: 'share-variant', label: 'Share', onPress: onShare };
  const page = (content: ReactNode): ReactNode => (
    <>
      {hero}
      {content}
    </>
  );
  return (
    <ScreenLayout {...screen} actions={[share, ...actions]}>
      <ScrollBody onRefresh={query?.refetch}>
        {query ? <QueryView query={query}>{(data) => page(children(data))}</QueryView> : page(children)}
      </ScrollBody>
    </ScreenLayout>
  );
}
