import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { newestPhotosRead, newPager } from '../stores/photos';
import { useFetchedAt, useRead } from '../stores/reads';
import { useWedding } from '../stores/weddings';

/** The open wedding's photos, newest first. They are kept current only while their screen is in front. */
export function usePhotos(mine: boolean) {
  const wedding = useWedding();
  const read = newestPhotosRead(wedding, mine);
  const newest = useRead(read, useIsFocused());
  const fetchedAt = useFetchedAt(read);
  const pager = useMemo(() => newPager(wedding.id, mine), [wedding.id, mine]);

  // An unchanged first page still means that something further down may have changed.
  useLayoutEffect(() => newest.data && pager.takeNewest(newest.data), [pager, newest.data, fetchedAt]);

  const loaded = useStore(pager.loaded);
  return { ...loaded, error: newest.error ?? loaded.error, refresh: newest.refresh, pager };
}
