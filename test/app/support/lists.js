import { SECOND_MS } from '@hanip/rules';
import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { passTime } from './clock';
import { fire } from './touch';

const WINDOW = { width: 390, height: 800 };
const PART_HEIGHT = 150;

function listInView() {
  return screen.UNSAFE_getAllByType(FlatList).find((list) => !isHiddenFromAccessibility(list));
}

export function pullToRefresh() {
  return fire(listInView(), 'refresh');
}

// Nothing is laid out under Jest, so the list is told where its parts are. Gives their height.
async function layOut(scroller) {
  const parts = scroller.findAll(
    (node) => node !== scroller && node.type === 'View' && node.props.onLayout,
    { deep: false },
  );
  await fire(scroller, 'layout', { nativeEvent: { layout: WINDOW } });
  parts.forEach((part, index) => {
    const layout = { x: 0, y: index * PART_HEIGHT, width: WINDOW.width, height: PART_HEIGHT };
    fireEvent(part, 'layout', { nativeEvent: { layout } });
  });
  return parts.length * PART_HEIGHT;
}

// A list draws its rows in batches, so this keeps going for as long as the list keeps growing.
export async function scrollToEnd(heightBefore = 0) {
  const scroller = listInView().findByType('RCTScrollView');
  const height = await layOut(scroller);
  if (height === heightBefore) return;

  await fire(scroller, 'contentSizeChange', WINDOW.width, height);
  await fire(scroller, 'scroll', {
    nativeEvent: {
      contentOffset: { x: 0, y: height - WINDOW.height },
      contentSize: { width: WINDOW.width, height },
      layoutMeasurement: WINDOW,
    },
  });
  await passTime(SECOND_MS);
  await scrollToEnd(height);
}

// The drag itself runs on the phone's UI thread, so only its outcome is staged.
export function swipeAway(row) {
  return fire(row, 'swipeableOpen', 'left');
}
