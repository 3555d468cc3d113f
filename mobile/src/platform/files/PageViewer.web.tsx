import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as Phone from './PageViewer';

/** A frame ignores the viewport tag, so it is laid out at the document's width and scaled. */
export const PageViewer: typeof Phone.PageViewer = ({ html, label, width }) => {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = room.width / width;
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setRoom(nativeEvent.layout)}
    >
      {scale > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          sandbox="allow-same-origin"
          style={{ ...FRAME, width, height: room.height / scale, transform: `scale(${scale})` }}
        />
      )}
    </View>
  );
};

const FRAME = { position: 'absolute', left: 0, border: 0, transformOrigin: '0 0' } as const;
const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } });
