import type { MapComponent, MapProps, MapRegion } from '@streetglow/mobile/platform/map.ts';
import { createElement, type ReactElement, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';

export type FakeMap = {
  MapView: MapComponent;
  /** The props of the most recently mounted map. A test calls its handlers to press or move the map. */
  getProps(): MapProps;
  /** The arguments of `animateToRegion`, in order. */
  animatedRegions: MapRegion[];
};

/** Renders host elements by name, so that this module loads without React Native. */
export function createFakeMap(): FakeMap {
  const mountedPropsRefs = new Set<{ current: MapProps }>();
  const animatedRegions: MapRegion[] = [];

  function MapView(props: MapProps): ReactElement {
    const propsRef = useRef(props);
    useLayoutEffect(() => {
      propsRef.current = props;
    });
    useEffect(() => {
      mountedPropsRefs.add(propsRef);
      propsRef.current.onRegionChange?.(propsRef.current.initialRegion);
      return () => {
        mountedPropsRefs.delete(propsRef);
      };
    }, []);
    useImperativeHandle(props.ref, () => ({
      animateToRegion(region) {
        animatedRegions.push(region);
        propsRef.current.onRegionChange?.(region);
      },
    }));

    const markers = props.markers.map(({ id, accessibilityLabel, onPress, content }) =>
      createElement(
        'View',
        { key: id, accessible: true, role: onPress ? 'button' : 'img', accessibilityLabel, onPress },
        content,
      ),
    );
    return createElement('View', { testID: 'map' }, markers);
  }

  return {
    MapView,
    animatedRegions,
    getProps() {
      const propsRef = [...mountedPropsRefs].at(-1);
      if (!propsRef) throw new Error('No MapView is mounted');
      return propsRef.current;
    },
  };
}
