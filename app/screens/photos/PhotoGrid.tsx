import type { Photo } from '@wedding/contract';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewToken } from 'react-native';
import Snapshots from '../../assets/images/snapshots.svg';
import { layout, space, touchTarget } from '../../assets/styles/layout';
import { EmptyState } from '../../components/EmptyState';
import { ListPage } from '../../components/Page';
import { Pending } from '../../components/Pending';
import { FailedUpload } from '../../components/photos/FailedUpload';
import { tilesPerRow } from '../../components/photos/PhotoTile';
import { usePhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import type { Upload } from '../../stores/uploadQueue';
import { dismissUpload, retryUpload } from '../../stores/uploads';
import { SharedTile, UploadTile } from './Tiles';

interface Props {
  mine?: boolean;
  /** Shown ahead of the photos. */
  uploads?: Upload[];
}

const viewabilityConfig = { itemVisiblePercentThreshold: 1 };

export function PhotoGrid({ mine = false, uploads = [] }: Props) {
  const { photos, hasMore, error, refresh, pager } = usePhotos(mine);
  const underWay = uploads.filter(({ problem }) => !problem);
  const ahead = underWay.length;

  const [onScreen, setOnScreen] = useState<ViewToken[]>([]);
  // A list refuses a new handler, so this one is made once.
  const [onViewableItemsChanged] = useState(
    () => (change: { viewableItems: ViewToken[] }) => setOnScreen(change.viewableItems),
  );
  useEffect(() => {
    const photoIndex = (tile?: ViewToken) => Math.max(0, (tile?.index ?? 0) - ahead);
    pager.lookAt(photoIndex(onScreen[0]), photoIndex(onScreen.at(-1)));
  }, [pager, onScreen, ahead]);

  const pending = <Pending error={error} refresh={refresh} />;
  const view = mine ? 'mine' : 'all';
  return (
    <ListPage<Photo | Upload>
      testID="photo-grid"
      data={[...underWay, ...(photos ?? [])]}
      numColumns={tilesPerRow}
      // By place: a row's key is made of its tiles' keys, so by id one new photo would rebuild every row.
      keyExtractor={(_tile, index) => String(index)}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={[layout.column, layout.grow, styles.grid]}
      {...{ refresh, viewabilityConfig, onViewableItemsChanged }}
      ListHeaderComponent={
        <View>
          {uploads.map(({ id, name, problem, canRetry }) =>
            problem ? (
              <View key={id} style={styles.failure}>
                <FailedUpload
                  name={name}
                  problem={problem}
                  onRetry={canRetry ? () => retryUpload(id) : undefined}
                  onDismiss={() => dismissUpload(id)}
                />
              </View>
            ) : null,
          )}
        </View>
      }
      ListEmptyComponent={
        photos ? (
          <EmptyState
            drawing={Snapshots}
            title={t(`photos.empty.${view}`)}
            hint={t(`photos.emptyHint.${view}`)}
          />
        ) : (
          pending
        )
      }
      ListFooterComponent={hasMore ? pending : null}
      renderItem={({ item, index }) =>
        'mediaUrl' in item ? (
          <SharedTile photo={item} number={index - ahead + 1} />
        ) : (
          <UploadTile upload={item} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button and the home bar.
  grid: { gap: 0, paddingBottom: touchTarget + 2 * space.l },
  failure: { paddingBottom: space.s },
});
