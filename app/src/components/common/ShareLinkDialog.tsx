import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Platform, Share, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { absoluteUrl } from '@/services/api/client';
import { shared } from '@/styles/shared';
import Loading from './Loading';
import Muted from './Muted';
import PillButton from './PillButton';
import QrCode from './QrCode';
import Sheet, { type SheetProps } from './Sheet';

interface ShareLinkDialogProps extends Omit<SheetProps, 'footer'> {
  /** A web path such as `/join/abc`, or undefined while it is being made. */
  path: string | undefined;
  message?: string;
}

export default function ShareLinkDialog({ path, message, children, ...sheet }: ShareLinkDialogProps): ReactElement {
  const [copiedPath, setCopiedPath] = useState<string>();
  const url = path && absoluteUrl(path);
  const copied = copiedPath === path;
  const canShare = Platform.OS !== 'web' || 'share' in navigator;

  const buttons = url && (
    <View style={shared.row}>
      <PillButton
        label={copied ? 'Copied' : 'Copy link'}
        icon={copied ? 'check' : 'content-copy'}
        tone={canShare ? 'tonal' : 'primary'}
        style={shared.grow}
        onPress={() => void setStringAsync(url).then((done) => done && setCopiedPath(path))}
      />
      {canShare && (
        // Closing the system's sheet rejects on the web, and is no failure.
        <PillButton
          label="Share"
          icon="share-variant"
          style={shared.grow}
          onPress={() => void Share.share({ message: url }).catch(() => undefined)}
        />
      )}
    </View>
  );

  return (
    <Sheet {...sheet} footer={buttons}>
      {message ? <Text variant="bodyLarge">{message}</Text> : null}
      {url ? (
        <View style={[shared.stack, styles.code]}>
          <QrCode text={url} size={220} />
          <Muted selectable style={[shared.centred, styles.link]}>
            {url}
          </Muted>
        </View>
      ) : (
        <Loading />
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center' }, link: { maxWidth: '100%' } });
