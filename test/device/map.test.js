import { readFileSync } from 'node:fs';
import { Map, Marker } from '@hanip/mobile/device/map';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const SIZE = { width: 120, height: 80 };

function renderMarker(anchor = { x: 0.5, y: 0.5 }) {
  render(<Marker coordinate={{ latitude: 37.5, longitude: 126.9 }} size={SIZE} anchor={anchor} />);
}

describe('the map', () => {
  // React Native ignores a prop that it doesn't know, so a renamed one would fail in silence.
  test('is given only settings that the installed react-native-maps has', () => {
    const nativeSpec = readFileSync(
      require.resolve('react-native-maps/src/specs/NativeComponentMapView.ts'),
      'utf8',
    );

    render(<Map />);

    const settings = Object.keys(screen.root.props);
    expect(settings).toEqual(expect.arrayContaining(['rotateEnabled', 'pitchEnabled']));
    expect(settings.filter((name) => !nativeSpec.includes(` ${name}?:`))).toEqual([]);
  });

  test('can be moved through its ref', () => {
    const ref = createRef();
    const nativeMap = { animateToRegion() {} };

    render(<Map ref={ref} />, { createNodeMock: () => nativeMap });

    expect(ref.current).toBe(nativeMap);
  });
});

describe('a marker', () => {
  test('has one root of a fixed size, which Android may not flatten', () => {
    renderMarker();

    expect(screen.toJSON().children).toMatchObject([
      { props: { collapsable: false, style: SIZE } },
    ]);
  });

  test('is redrawn until it is laid out', () => {
    renderMarker();

    expect(screen.root).toHaveProp('tracksViewChanges', true);
  });

  test('is no longer redrawn after that', () => {
    renderMarker();

    fireEvent(screen.root.children[0], 'layout');

    expect(screen.root).toHaveProp('tracksViewChanges', false);
  });

  test.each([
    ['middle', 0.5, 0],
    ['foot', 1, -40],
    ['upper quarter', 0.25, 20],
  ])("anchored at its %s sits there on Apple's map too", (_, y, offset) => {
    renderMarker({ x: 0.5, y });

    expect(screen.root).toHaveProp('centerOffset', { x: 0, y: offset });
  });
});
