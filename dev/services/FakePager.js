import { Children, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** A stand-in for react-native-pager-view that shows one page and changes it only through `setPage`. */
export function FakePager({ ref, initialPage = 0, onPageSelected, style, children }) {
  const [pageIndex, setPageIndex] = useState(initialPage);
  useImperativeHandle(ref, () => ({
    setPage(position) {
      setPageIndex(position);
      onPageSelected({ nativeEvent: { position } });
    },
  }));
  return <View style={style}>{Children.toArray(children)[pageIndex]}</View>;
}
