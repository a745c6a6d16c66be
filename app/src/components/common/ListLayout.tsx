import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagedList, { type PagedListProps } from './PagedList';
import PillButton, { type PillButtonProps } from './PillButton';
import ScreenLayout, { type ScreenLayoutProps } from './ScreenLayout';

interface ListLayoutProps<Item> extends Omit<ScreenLayoutProps, 'children'>, PagedListProps<Item> {
  /** The pill-shaped add button above the list. */
  add?: PillButtonProps;
}

/** A screen that is a list. */
export default function ListLayout<Item>(props: ListLayoutProps<Item>): ReactElement {
  const { query, renderItem, empty, keyOf, header, after, firstRows, add, ...screen } = props;
  const top = (add || header) && (
    <>
      {add && <PillButton icon="plus" style={styles.add} {...add} />}
      {header}
    </>
  );
  return (
    <ScreenLayout {...screen}>
      <PagedList {...{ query, renderItem, empty, keyOf, after, firstRows }} header={top} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start' } });
