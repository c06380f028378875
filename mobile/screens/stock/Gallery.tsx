import type { Photo } from '@forecourt/contract'
import { type ReactElement, useRef, useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { IconButton, Picture, Pill } from '@/components/kit'
import { radius, sizes, space } from '@/config/theme'
import { t } from '@/lang/i18n'

/** A car's photos, one at a time. */
const Gallery = ({ photos }: { photos: Photo[] }): ReactElement => {
  const list = useRef<FlatList<Photo>>(null)
  const [width, setWidth] = useState(0)
  const [place, setPlace] = useState(0)
  const arrow = (side: 'left' | 'right', to: number): ReactElement | false =>
    to >= 0 &&
    to < photos.length && (
      <View style={[styles.arrow, { [side]: space.sm }]}>
        <IconButton
          variant="onPicture"
          icon={side === 'left' ? 'chevron-left' : 'chevron-right'}
          label={t(side === 'left' ? 'stock.previousPhoto' : 'stock.nextPhoto')}
          onPress={() => list.current?.scrollToOffset({ offset: to * width })}
        />
      </View>
    )

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        tabIndex={0}
        data={width > 0 ? photos : []}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyExtractor={({ storage_key }) => storage_key}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onScroll={({ nativeEvent }) => setPlace(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Picture
            uri={item.medium_url}
            smallUri={item.thumb_url}
            label={t('stock.photo', { place: index + 1 })}
            width={width}
            fit="contain"
          />
        )}
      />
      {arrow('left', place - 1)}
      {arrow('right', place + 1)}
      {photos.length > 1 && (
        <View style={styles.count}>
          <Pill label={`${place + 1} / ${photos.length}`} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: radius.md },
  arrow: { position: 'absolute', top: '50%', marginTop: -sizes.touch / 2 },
  count: { position: 'absolute', right: space.sm, bottom: space.sm },
})

export default Gallery
