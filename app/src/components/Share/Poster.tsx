import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import Mark from '@/components/common/Mark';
import Fairway from '@/components/Media/Fairway';
import { shared } from '@/styles/shared';
import { brand, lightTheme } from '@/theme';
import PosterPhoto, { type PosterPhotoProps } from './PosterPhoto';
import PosterText from './PosterText';
import { POSTER_WIDTH, units } from './posterUnits';

export interface PosterContent {
  title: string;
  subtitle: string;
  /** Who won, on a gold band. */
  headline: string | null;
  children: ReactNode;
}

interface PosterProps extends PosterContent {
  photo: PosterPhotoProps | null;
}

/** The frame of a shared image. */
export default function Poster({ title, subtitle, headline, children, photo }: PosterProps): ReactElement {
  return (
    <View style={styles.poster}>
      {photo ? (
        <PosterPhoto key={photo.uri} {...photo} />
      ) : (
        <View style={styles.drawing}>
          <Fairway sky={brand.paleGreen} />
        </View>
      )}
      <View style={styles.heading}>
        <PosterText size={22} bold color={brand.white}>
          {title}
        </PosterText>
        <PosterText size={12} color={brand.paleGreen}>
          {subtitle}
        </PosterText>
      </View>
      {headline && (
        <View style={styles.headline}>
          <Icon source="crown" size={units(20)} color={brand.ink} />
          <PosterText size={14} bold style={shared.grow}>
            {headline}
          </PosterText>
        </View>
      )}
      <View style={styles.body}>{children}</View>
      <View style={styles.footer}>
        <Mark size={units(18)} color={brand.deepGreen} />
        <PosterText size={10} bold color={brand.deepGreen}>
          Golf Scorecard Trips
        </PosterText>
      </View>
    </View>
  );
}

const row = { flexDirection: 'row', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  poster: { width: units(POSTER_WIDTH), backgroundColor: lightTheme.colors.background },
  drawing: { height: units(120), marginBottom: -1 },
  heading: {
    gap: units(2),
    paddingHorizontal: units(16),
    paddingVertical: units(12),
    backgroundColor: brand.deepGreen,
  },
  headline: {
    ...row,
    gap: units(8),
    paddingHorizontal: units(16),
    paddingVertical: units(9),
    backgroundColor: brand.gold,
  },
  body: { paddingHorizontal: units(16), paddingTop: units(10) },
  footer: { ...row, justifyContent: 'center', gap: units(5), paddingVertical: units(12) },
});
